import Supercluster from 'supercluster';

import { isInBounds, type Bounds, type Coordinate } from './geo';
import { CELL_SIZE, getNeighborOffsets, groupByCell } from './mapGrid';
import { MAX_ZOOM, type MapViewport } from './mapModel';
import { getWorldSize, padBounds } from './mercator';
import type { SiteSummary } from './site';

/**
 * The least distance between two clusters, in points. The widest bubble is 52 points. It must not exceed
 * `CELL_SIZE`, so that only adjacent cells affect each other.
 */
export const CLUSTER_RADIUS = CELL_SIZE;

/** A phone shows fewer clusters than this even where sites are densest. */
const MAX_CLUSTER_COUNT = 90;

/** A map may settle just below the zoom that it was sent to. */
const ZOOM_TOLERANCE = 0.2;

/** One or more sites that share a marker. */
export interface Cluster extends Coordinate {
  key: string;
  sites: SiteSummary[];
}

/** The sites in each occupied cell of the map grid at one zoom. */
export interface ClusterIndex {
  zoom: number;
  sitesByCell: ReadonlyMap<number, [SiteSummary, ...SiteSummary[]]>;
}

interface Cell {
  key: number;
  sites: SiteSummary[];
}

/** Returns the whole zoom whose clusters a camera at `cameraZoom` shows. */
export function getClusterZoom(cameraZoom: number): number {
  return Math.max(0, Math.min(MAX_ZOOM, Math.floor(cameraZoom + ZOOM_TOLERANCE)));
}

export function createClusterIndex(sites: readonly SiteSummary[], zoom: number): ClusterIndex {
  return { zoom, sitesByCell: groupByCell(sites, zoom) };
}

function getCentroid({ sites }: Cell): Coordinate {
  let latSum = 0;
  let lonSum = 0;
  for (const site of sites) {
    latSum += site.lat;
    lonSum += site.lon;
  }
  return { lat: latSum / sites.length, lon: lonSum / sites.length };
}

function compareFullestFirst(first: Cell, second: Cell): number {
  return second.sites.length - first.sites.length || first.key - second.key;
}

/**
 * Returns the cells that determine the clusters of `cellKeys`. A cluster is its fullest cell and some of that
 * cell's neighbours, so it lies within two cells of any member. Which cluster a cell joins depends only on its
 * fuller neighbours, and in turn on theirs.
 */
function findDeterminingCells({ zoom, sitesByCell }: ClusterIndex, cellKeys: Iterable<number>): Cell[] {
  const neighborOffsets = getNeighborOffsets(zoom);
  const getCell = (key: number) => ({ key, sites: sitesByCell.get(key) ?? [] });
  const distancesByKey = new Map(Array.from(cellKeys, (key) => [key, 0]));
  // Iterating a Map also visits the entries that are added on the way, so this is a breadth-first search.
  distancesByKey.forEach((distance, key) => {
    for (const offset of neighborOffsets) {
      const neighborKey = key + offset;
      if (!sitesByCell.has(neighborKey) || distancesByKey.has(neighborKey)) continue;
      if (distance < 2 || compareFullestFirst(getCell(neighborKey), getCell(key)) < 0) {
        distancesByKey.set(neighborKey, distance + 1);
      }
    }
  });
  return Array.from(distancesByKey.keys(), getCell);
}

/** Returns the cells of each cluster. Supercluster grows clusters in input order, so around the fullest cells. */
function clusterCells(cells: Cell[], zoom: number): Cell[][] {
  const supercluster = new Supercluster<{ cells: Cell[] }, { cells: Cell[] }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: getWorldSize(0),
    nodeSize: 16,
    reduce: (accumulated, properties) => {
      accumulated.cells = accumulated.cells.concat(properties.cells);
    },
  });
  supercluster.load(
    cells.sort(compareFullestFirst).map((cell) => {
      const { lat, lon } = getCentroid(cell);
      return {
        type: 'Feature',
        properties: { cells: [cell] },
        geometry: { type: 'Point', coordinates: [lon, lat] },
      };
    }),
  );
  return supercluster.getClusters([-180, -90, 180, 90], zoom).map(({ properties }) => properties.cells);
}

/** Places the cluster on its fullest cell. Those cells are a radius apart, so bubbles do not overlap. */
function mergeCells(cells: readonly Cell[], zoom: number): Cluster {
  const fullestCell = cells.reduce((fullest, cell) =>
    compareFullestFirst(cell, fullest) < 0 ? cell : fullest,
  );
  const sites = cells.reduce<SiteSummary[]>((merged, cell) => merged.concat(cell.sites), []);
  return { key: `cluster:${zoom}:${fullestCell.key}`, ...getCentroid(fullestCell), sites };
}

/**
 * Returns the clusters of the sites in and just around `bounds`. They equal those of clustering the whole
 * world, so panning never changes a cluster, but supercluster receives only the cells near the view and builds
 * one zoom. Its default index, of every site at every zoom, takes hundreds of milliseconds on Hermes.
 */
export function getClusters(index: ClusterIndex, bounds: Bounds): Cluster[] {
  // The padding admits the first site of every cell that overlaps `bounds`.
  const paddedBounds = padBounds(bounds, CELL_SIZE, index.zoom);
  const visibleKeys = new Set<number>();
  index.sitesByCell.forEach((sites, key) => {
    if (isInBounds(sites[0], paddedBounds)) visibleKeys.add(key);
  });
  return clusterCells(findDeterminingCells(index, visibleKeys), index.zoom)
    .filter((cells) => cells.some(({ key }) => visibleKeys.has(key)))
    .map((cells) => mergeCells(cells, index.zoom));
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
