import Supercluster from 'supercluster';

import { isInBounds, type Bounds, type Coordinate } from './geo';
import { CELL_SIZE, groupByCell } from './mapGrid';
import { MAX_ZOOM, type MapViewport } from './mapModel';
import { getWorldSize, padBounds } from './mercator';
import type { SiteSummary } from './site';

/** The least distance between two clusters, in points. The widest bubble is 52 points. */
export const CLUSTER_RADIUS = 64;

/** A phone shows about half as many clusters where sites are densest. */
const MAX_CLUSTER_COUNT = 90;

/** A map may settle just below the zoom that it was sent to. */
const ZOOM_TOLERANCE = 0.2;

/** One or more sites that share a marker. */
export interface Cluster extends Coordinate {
  key: string;
  sites: SiteSummary[];
}

/** The sites of one grid cell, at their mean position. */
interface Cell extends Coordinate {
  sites: [SiteSummary, ...SiteSummary[]];
  /** The position in the input of supercluster, which grows each cluster around its earliest point. */
  order: number;
}

/** The clusters of the whole world at one zoom, so panning never changes them. */
export interface ClusterIndex {
  zoom: number;
  supercluster: Supercluster<Cell>;
}

/** Returns the whole zoom whose clusters a camera at `cameraZoom` shows. */
export function getClusterZoom(cameraZoom: number): number {
  return Math.max(0, Math.min(MAX_ZOOM, Math.floor(cameraZoom + ZOOM_TOLERANCE)));
}

function createCell(sites: Cell['sites'], order: number): Cell {
  let latSum = 0;
  let lonSum = 0;
  for (const site of sites) {
    latSum += site.lat;
    lonSum += site.lon;
  }
  return { lat: latSum / sites.length, lon: lonSum / sites.length, sites, order };
}

/**
 * Two choices keep this fast on Hermes: supercluster builds one zoom level instead of all of them, and it
 * receives grid cells instead of sites. The fullest cells go first, so clusters form where sites are dense.
 */
export function createClusterIndex(sites: readonly SiteSummary[], zoom: number): ClusterIndex {
  const cells = groupByCell(sites, zoom)
    .sort((first, second) => second.length - first.length)
    .map(createCell);
  const supercluster = new Supercluster<Cell>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: getWorldSize(0),
    nodeSize: 16,
  }).load(
    cells.map((cell) => ({
      type: 'Feature',
      properties: cell,
      geometry: { type: 'Point', coordinates: [cell.lon, cell.lat] },
    })),
  );
  return { zoom, supercluster };
}

/** Places the cluster on its first cell. First cells are a radius apart, whereas centroids can overlap. */
function mergeCells(cells: readonly Cell[], zoom: number): Cluster {
  const { lat, lon, sites } = cells.reduce((first, cell) => (cell.order < first.order ? cell : first));
  return { key: `cluster:${zoom}:${sites[0].id}`, lat, lon, sites: cells.flatMap((cell) => cell.sites) };
}

/** Returns each cluster that has a site in `bounds` or within one cell of them. */
export function getClusters({ zoom, supercluster }: ClusterIndex, bounds: Bounds): Cluster[] {
  const siteBounds = padBounds(bounds, CELL_SIZE, zoom);
  // A site is within one cell of its cell's position, which is within two radii of supercluster's centroid.
  const { west, south, east, north } = padBounds(siteBounds, CELL_SIZE + 2 * CLUSTER_RADIUS, zoom);
  return supercluster
    .getClusters([west, south, east, north], zoom)
    .map(({ properties }) =>
      'cluster_id' in properties
        ? supercluster.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties],
    )
    .map((cells) => mergeCells(cells, zoom))
    .filter(({ sites }) => sites.some((site) => isInBounds(site, siteBounds)));
}

/** Returns the clusters in view. A view too large for `MAX_CLUSTER_COUNT` gets those of a lower zoom. */
export function getVisibleClusters(
  getIndex: (zoom: number) => ClusterIndex,
  { camera, bounds }: MapViewport,
): Cluster[] {
  for (let zoom = getClusterZoom(camera.zoom); ; zoom--) {
    const clusters = getClusters(getIndex(zoom), bounds);
    if (clusters.length <= MAX_CLUSTER_COUNT) return clusters;
  }
}

/** Removes the sites in `siteIds` without moving any cluster, and drops the clusters that become empty. */
export function excludeSites(clusters: readonly Cluster[], siteIds: ReadonlySet<string>): readonly Cluster[] {
  if (siteIds.size === 0) return clusters;
  return clusters
    .map((cluster) => ({ ...cluster, sites: cluster.sites.filter(({ id }) => !siteIds.has(id)) }))
    .filter(({ sites }) => sites.length > 0);
}
