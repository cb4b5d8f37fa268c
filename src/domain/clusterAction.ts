import { getProjectedExtent } from './camera';
import { CLUSTER_RADIUS, getClusters, getClusterZoom, type ClusterIndex } from './clusters';
import type { Coordinate } from './geo';
import { MAX_ZOOM } from './mapModel';
import { getZoomForSpan } from './mercator';
import type { SiteSummary } from './site';
import { sortSitesByName } from './sortSites';

export type ClusterAction =
  | { kind: 'zoom'; coordinates: Coordinate[]; /** A zoom at which the cluster splits. */ minZoom: number }
  | { kind: 'choose'; sites: SiteSummary[] };

function areInOneCluster(sites: SiteSummary[], index: ClusterIndex): boolean {
  const [firstSite] = sites;
  if (firstSite === undefined) return false;
  const { lat, lon } = firstSite;
  return getClusters(index, { west: lon, south: lat, east: lon, north: lat }).some((cluster) => {
    const members = new Set(cluster.sites);
    return sites.every((site) => members.has(site));
  });
}

/** Decides what a press on the cluster of `sites` does. A `zoom` action always exceeds `cameraZoom`. */
export function getClusterAction(
  sites: SiteSummary[],
  cameraZoom: number,
  getIndex: (zoom: number) => ClusterIndex,
): ClusterAction {
  // The search starts where the sites span a radius, which avoids building an index for every zoom.
  const { width, height } = getProjectedExtent(sites);
  const spanningZoom = Math.ceil(getZoomForSpan(Math.hypot(width, height), CLUSTER_RADIUS));
  for (let zoom = Math.max(getClusterZoom(cameraZoom) + 1, spanningZoom); zoom <= MAX_ZOOM; zoom++) {
    if (!areInOneCluster(sites, getIndex(zoom))) return { kind: 'zoom', coordinates: sites, minZoom: zoom };
  }
  return { kind: 'choose', sites: sortSitesByName(sites) };
}
