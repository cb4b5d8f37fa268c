import { readFileSync } from 'node:fs';

import type { Site } from '../../src/domain/site';

const sites: Site[] = JSON.parse(readFileSync('src/assets/data/sites.json', 'utf8'));

/** Sites whose name is part of no other name, so that a search for it finds one row. */
function hasDistinctName(site: Site): boolean {
  const name = site.name.toLowerCase();
  return sites.every((other) => other === site || !other.name.toLowerCase().includes(name));
}

/** Returns the bundled site with a distinct name for which `getScore` is highest. */
export function findSite(getScore: (site: Site) => number | boolean): Site {
  const site = [...sites]
    .sort((first, second) => Number(getScore(second)) - Number(getScore(first)))
    .find(hasDistinctName);
  if (site === undefined) throw new Error('sites.json has no site with a distinct name.');
  return site;
}

export function countKnownFields(site: Site): number {
  return Object.values(site).filter((value) => value !== null).length;
}
