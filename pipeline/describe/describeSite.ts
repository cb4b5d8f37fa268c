import type { Site } from '../../src/domain/site';
import type { PlaceFacts } from '../extract/extractFacts';
import type { Notice, Terrain } from '../extract/features';
import { describeTownDirection } from '../names/nameSite';
import type { SiteKind } from '../sourceRecord';

export type DescriptionInput = PlaceFacts & Pick<Site, 'landType' | 'nearestTown'> & { areaName: string | null };

const MAX_LISTED_TREES = 2;
const MAX_LISTED_ACTIVITIES = 4;
const SMALL_NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const KIND_NOUNS: Record<SiteKind, string> = {
  horseCamp: 'horse camp',
  dispersed: 'dispersed camping area',
  shelter: 'camping shelter',
  campground: 'campground',
  recreationSite: 'provincial recreation site',
  primitive: 'primitive camp',
};

const TERRAIN_PHRASES: Record<Terrain, string> = { meadow: 'by a meadow', canyon: 'in a canyon', ridge: 'on a ridge' };

const NOTICE_SENTENCES: Record<Notice, string> = {
  roughRoad: 'Expect a rough road in.',
  loggingTraffic: 'Logging trucks use the road.',
  firstCome: 'Spots go to whoever arrives first.',
  reservationRequired: 'You need to reserve ahead.',
  bears: 'Bears live here, so lock up your food.',
  packOut: 'Take your trash out with you.',
};

const listFormat = new Intl.ListFormat('en-GB', { type: 'conjunction' });

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinPhrases(phrases: (string | false | null | undefined)[], separator = ' '): string {
  return phrases.filter(Boolean).join(separator);
}

function describeLocation({ areaName, landType, nearestTown }: DescriptionInput): string {
  if (areaName) return `in ${/Forest|Grassland|Unit/.test(areaName) && !/State/.test(areaName) ? 'the ' : ''}${areaName}`;
  const land = { BLM: 'on BLM land', USFS: 'on national forest land', other: '' }[landType];
  return joinPhrases([land, nearestTown && describeTownDirection(nearestTown)]);
}

function describeWaterside({ waterBodyName, waterside }: DescriptionInput): string | undefined {
  if (waterBodyName) {
    const article = /River$| Fork /.test(waterBodyName) ? 'the ' : '';
    return `${/(?:Creek|River)$/.test(waterBodyName) ? 'beside' : 'on'} ${article}${waterBodyName}`;
  }
  return waterside && `${waterside}side`;
}

function describeOverview(site: DescriptionInput): string {
  const { kind, accessMode, campsiteCount, waterBodyName, terrain } = site;
  const isRoadless = accessMode === 'hike' || accessMode === 'boat';
  const waterside = describeWaterside(site);
  const genericNoun = (campsiteCount ?? 1) > 1 ? 'camping area' : 'campsite';
  const count = campsiteCount === null ? null : (SMALL_NUMBERS[campsiteCount - 1] ?? campsiteCount);
  const subject = joinPhrases([
    site.isShaded && 'shaded',
    !waterBodyName && waterside,
    isRoadless && kind === null && 'backcountry',
    kind ? KIND_NOUNS[kind] : genericNoun,
    count !== null && (campsiteCount === 1 ? kind && 'with a single site' : `with ${count} sites`),
  ]);
  const trees = site.trees.length > 0 && `among ${listFormat.format(site.trees.slice(0, MAX_LISTED_TREES))}`;
  const setting = joinPhrases([terrain && TERRAIN_PHRASES[terrain], waterBodyName && waterside, trees]);
  return joinPhrases([`${joinPhrases(['A', subject, describeLocation(site)])}.`, setting && `It sits ${setting}.`]);
}

function describeFacilities(site: DescriptionInput): string {
  const present = [
    site.hasTables && 'picnic tables',
    site.fire && site.hasFireRings && 'fire rings',
    site.toilets && (site.toiletType ? `a ${site.toiletType} toilet` : 'a toilet'),
    site.water && (site.hasHandPump ? 'drinking water from a hand pump' : 'drinking water'),
    ...site.facilities,
  ].filter((facility) => typeof facility === 'string');
  const absent = joinPhrases([site.toilets === false && 'toilet', site.water === false && 'drinking water'], ' or ');

  if (present.length > 0) return `You'll find ${listFormat.format(present)}${absent && `, but no ${absent}`}.`;
  return absent && `It has no ${absent}, so come prepared.`;
}

function describeAccess({ accessMode, accessSignals, hasTrailerWarning, bigRig }: DescriptionInput): string {
  if (accessMode === 'boat') return 'You reach it by water.';
  if (accessMode === 'hike') return accessSignals.has('hikeOnly') ? 'You reach it on foot.' : 'You cannot drive to it.';
  return joinPhrases([
    accessMode === 'highClearance' && 'The road in calls for a high-clearance vehicle.',
    accessMode === null && accessSignals.has('nearRoad') && 'A forest road passes close by.',
    accessMode === null && accessSignals.has('mentionsHikeAccess') && 'Getting there may take some walking.',
    accessSignals.has('walkIn') && 'Some or all sites are a walk from the parking.',
    hasTrailerWarning && 'It is a poor fit for large RVs and trailers.',
    bigRig && 'There is room for a big rig.',
  ]);
}

function describeSeason({ season }: DescriptionInput): string | null {
  return season && (season === 'All year' ? 'It stays open all year, weather allowing.' : `The usual season runs from ${season}.`);
}

function describeNotices({ notices, accessMode, fire, permitRequired, isNationalParkUnit }: DescriptionInput): string {
  const isRoadNotice = (notice: Notice) => notice === 'roughRoad' || notice === 'loggingTraffic';
  const applicable = notices.filter(
    (notice) => !(notice === 'roughRoad' && accessMode === 'highClearance') && !(isRoadNotice(notice) && accessMode === 'boat') &&
      !(notice === 'firstCome' && notices.includes('reservationRequired')),
  );
  return joinPhrases([
    ...applicable.map((notice) => NOTICE_SENTENCES[notice]),
    fire === false && 'Campfires are off limits.',
    permitRequired && 'You need a permit to stay.',
    isNationalParkUnit && 'Check whether the park charges for entry.',
  ]);
}

/** Composes the description from extracted facts. It contains no measurement, so it suits both unit settings. */
export function describeSite(site: DescriptionInput): string {
  const activities = site.activities.slice(0, MAX_LISTED_ACTIVITIES);
  return joinPhrases([
    describeOverview(site),
    describeFacilities(site),
    activities.length > 0 && `${capitalize(listFormat.format(activities))} ${activities.length > 1 ? 'draw' : 'draws'} people to the area.`,
    describeSeason(site),
    describeAccess(site),
    describeNotices(site),
  ]);
}
