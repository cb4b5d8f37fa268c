import { groupBy } from '../collections';
import { getNameTokens } from '../names/cleanName';
import { createPointIndex, getDistanceM } from '../pointIndex';
import { DATASETS, type Place, type SourceRecord } from '../sourceRecord';
import { compareNames, type NameRelation } from './compareNames';

const SAME_NAME_RADIUS_M = 2000;

/** A citation can point to a parent area or to a neighbour, so it joins only as far as the names agree. */
const REFERENCE_RADIUS_M: Record<NameRelation, number> = {
  same: 100_000,
  similar: 5000,
  related: 2000,
  distinct: 100,
  unrelated: 300,
};
const DIRECT_REFERENCE_RADIUS_M = 2000;

/** How close differently worded names from different datasets must be to denote one place. */
const VARIANT_NAME_RADIUS_M: Record<NameRelation, number> = {
  same: SAME_NAME_RADIUS_M,
  similar: 800,
  related: 300,
  unrelated: 100,
  distinct: 60,
};
/** BLM maps some sites twice, as an area and as its campsite. */
const BLM_TWIN_RADIUS_M: Partial<Record<NameRelation, number>> = { similar: 200, related: 60 };
const NAMELESS_RADIUS_M = { withFeeClaim: 300, withoutFeeClaim: 100 };

interface Node {
  record: SourceRecord;
  tokens: string[];
  /** Shared by all nodes of one place. */
  group: Node[];
}

type FindNeighbors = (node: Node, radiusM: number) => { item: Node; distanceM: number }[];

function isNamed(node: Node): boolean {
  return node.tokens.length > 0;
}

function mergeGroups(first: Node, second: Node): void {
  if (first.group === second.group) return;
  for (const node of second.group) {
    first.group.push(node);
    node.group = first.group;
  }
}

/** One dataset that lists both groups under their own names regards them as two places. */
function areListedSeparately(first: Node, second: Node): boolean {
  const datasets = new Set(first.group.filter(isNamed).map(({ record }) => record.dataset));
  return second.group.some(
    (node) => isNamed(node) && node.record.dataset !== 'osm' && datasets.has(node.record.dataset),
  );
}

function isReferencePlausible(source: Node, target: Node): boolean {
  if (!source.record.position || !target.record.position) {
    return !isNamed(source) || compareNames(source.tokens, target.tokens) === 'same';
  }
  const distanceM = getDistanceM(source.record.position, target.record.position);
  if (!isNamed(source) || !isNamed(target)) return distanceM <= DIRECT_REFERENCE_RADIUS_M;
  // An inventory control number identifies one site, whatever the two records call it.
  if (target.record.dataset === 'usfsInventory' && distanceM <= DIRECT_REFERENCE_RADIUS_M) return true;
  return distanceM <= REFERENCE_RADIUS_M[compareNames(source.tokens, target.tokens)];
}

function joinByKey(nodes: Node[]): void {
  const nodesByKey = groupBy(nodes, ({ record }) => record.key);
  for (const node of nodes) {
    for (const twin of nodesByKey.get(node.record.key) ?? []) mergeGroups(node, twin);
    const targets = (node.record.references ?? []).flatMap((key) => nodesByKey.get(key) ?? []);
    for (const target of targets) if (isReferencePlausible(node, target)) mergeGroups(node, target);
  }
}

function joinByName(namedNodes: Node[], findNeighbors: FindNeighbors): void {
  const pairs = namedNodes
    .flatMap((node) =>
      findNeighbors(node, SAME_NAME_RADIUS_M)
        .filter(({ item }) => isNamed(item) && item.group !== node.group)
        .map(({ item, distanceM }) => ({
          node,
          item,
          distanceM,
          relation: compareNames(node.tokens, item.tokens),
        })),
    )
    .sort((first, second) => first.distanceM - second.distanceM);

  for (const { node, item, relation } of pairs) if (relation === 'same') mergeGroups(node, item);
  for (const { node, item, relation, distanceM } of pairs) {
    const isVariant = distanceM <= VARIANT_NAME_RADIUS_M[relation];
    const isSameDataset = node.record.dataset === item.record.dataset;
    const isBlmTwin =
      isSameDataset && node.record.dataset === 'blmPoints' && distanceM < (BLM_TWIN_RADIUS_M[relation] ?? 0);
    if (isBlmTwin || (isVariant && !isSameDataset && !areListedSeparately(node, item)))
      mergeGroups(node, item);
  }
}

function getNamelessRadiusM({ record }: Node): number {
  return record.feeFlag ? NAMELESS_RADIUS_M.withFeeClaim : NAMELESS_RADIUS_M.withoutFeeClaim;
}

/** A nameless point joins the nearest named place, else its nameless neighbours. It never links two named places. */
function joinNameless(namelessNodes: Node[], findNeighbors: FindNeighbors): void {
  const isUnattached = (node: Node) => !node.group.some(isNamed);
  for (const node of namelessNodes) {
    const nearest = findNeighbors(node, getNamelessRadiusM(node)).find(({ item }) => isNamed(item));
    if (nearest && isUnattached(node)) mergeGroups(nearest.item, node);
  }
  for (const node of namelessNodes) {
    for (const { item, distanceM } of findNeighbors(node, getNamelessRadiusM(node))) {
      const isClose = distanceM <= getNamelessRadiusM(item);
      if (isClose && (isUnattached(node) || isUnattached(item))) mergeGroups(item, node);
    }
  }
}

function compareRecords(first: SourceRecord, second: SourceRecord): number {
  return (
    DATASETS.indexOf(first.dataset) - DATASETS.indexOf(second.dataset) ||
    second.capturedOn.localeCompare(first.capturedOn, 'en') ||
    first.key.localeCompare(second.key, 'en')
  );
}

/** Groups the records of one physical place: by key, then by name and distance, then nameless points by distance. */
export function joinRecords(records: readonly SourceRecord[]): Place[] {
  const nodes = [...records].sort(compareRecords).map((record) => {
    const node: Node = { record, tokens: getNameTokens(record.name), group: [] };
    node.group.push(node);
    return node;
  });
  const searchIndex = createPointIndex(nodes, ({ record }) => record.position);
  const findNeighbors: FindNeighbors = ({ record }, radiusM) =>
    record.position ? searchIndex(record.position, radiusM) : [];

  joinByKey(nodes);
  joinByName(nodes.filter(isNamed), findNeighbors);
  joinNameless(
    nodes.filter((node) => !isNamed(node)),
    findNeighbors,
  );

  return [...new Set(nodes.map(({ group }) => group))].map((group) =>
    group.map(({ record }) => record).sort(compareRecords),
  );
}
