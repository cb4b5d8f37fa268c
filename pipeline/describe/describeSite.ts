import type { Site } from '../../src/domain/site';
import type { PlaceFacts } from '../extract/extractFacts';
import type { Notice, Terrain } from '../extract/features';
import { describeTownDirection } from '../names/nameSite';
import type { AccessSignal, SiteKind } from '../sourceRecord';

export type DescriptionInput = PlaceFacts &
  Pick<Site, 'landType' | 'nearestTown'> & { areaName: string | null };

const MAX_ADJECTIVES = 2;
const MAX_LISTED_TREES = 2;
const MAX_LISTED_ACTIVITIES = 4;
const SMALL_NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const OFF_ROAD_SIGNALS: AccessSignal[] = [
  'boatOnly',
  'hikeOnly',
  'backcountry',
  'mentionsBoatAccess',
  'mentionsHikeAccess',
];

const KIND_NOUNS: Record<SiteKind, string> = {
  horseCamp: 'horse camp',
  dispersed: 'dispersed camping area',
  shelter: 'camping shelter',
  campground: 'campground',
  campingArea: 'camping area',
  recreationSite: 'recreation site',
  primitive: 'primitive camp',
};

const TERRAIN_PHRASES: Record<Terrain, string> = {
  meadow: 'by a meadow',
  canyon: 'in a canyon',
  ridge: 'on a ridge',
};

const NOTICE_SENTENCES: Record<Notice, string> = {
  wetRoad: 'Rain can make the road hard to drive.',
  wind: 'Be ready for wind.',
  loggingTraffic: 'You may meet logging or other heavy trucks on the way.',
  firstCome: "It's first come, first served.",
  reservationRequired: 'You need to reserve ahead.',
  bears: 'Bears live here, so lock up your food.',
  packOut: 'Take your trash out with you.',
};

const listFormat = new Intl.ListFormat('en-GB', { type: 'conjunction' });

function joinPhrases(phrases: (string | false | null | undefined)[], separator = ' '): string {
  return phrases.filter(Boolean).join(separator);
}

function describeLocation({ areaName, landType, nearestTown }: DescriptionInput): string {
  if (areaName)
    return `in ${/Forest|Grassland|Unit/.test(areaName) && !/State/.test(areaName) ? 'the ' : ''}${areaName}`;
  const land = { BLM: 'on BLM land', USFS: 'on national forest land', other: '' }[landType];
  return joinPhrases([land, nearestTown && describeTownDirection(nearestTown)]);
}

function describeWaterBody(name: string): string {
  return `${/(?:Creek|River)$/.test(name) ? 'beside' : 'on'} ${/River$|^(?:North|South|East|West|Middle) Fork /.test(name) ? 'the ' : ''}${name}`;
}

function describeOverview(site: DescriptionInput): string {
  const { kind, accessMode, campsiteCount, waterBodyName, waterside } = site;
  const isRoadless = accessMode === 'hike' || accessMode === 'boat';
  const genericNoun = (campsiteCount ?? 1) > 1 ? 'camping area' : 'campsite';
  const adjectives = [site.isShaded ? 'shaded' : site.isWooded && 'wooded', ...site.characters].filter(
    Boolean,
  );
  const subject = joinPhrases([
    'A',
    joinPhrases(adjectives.slice(0, MAX_ADJECTIVES).reverse(), ', '),
    !waterBodyName && waterside && `${waterside}side`,
    isRoadless && kind === null && 'backcountry',
    kind ? KIND_NOUNS[kind] : genericNoun,
    waterBodyName &&
      `${describeWaterBody(waterBodyName)}${site.areaName || site.landType !== 'other' ? '' : ','}`,
    describeLocation(site),
  ]);
  if (campsiteCount === null || (campsiteCount === 1 && kind === null)) return `${subject}.`;
  const count = SMALL_NUMBERS[campsiteCount - 1] ?? campsiteCount;
  return `${subject}, with ${campsiteCount === 1 ? 'just one campsite' : `${count} campsites`}.`;
}

function describeSetting({ terrain, trees, hasViews }: DescriptionInput): string {
  const setting = joinPhrases(
    [
      terrain && TERRAIN_PHRASES[terrain],
      trees.length > 0 && `among ${listFormat.format(trees.slice(0, MAX_LISTED_TREES))} trees`,
    ],
    ', ',
  );
  if (setting) return `It sits ${setting}${hasViews ? ', with good views' : ''}.`;
  return hasViews ? 'It has good views.' : '';
}

function describeActivities({ activities }: DescriptionInput): string {
  const list = listFormat.format(activities.slice(0, MAX_LISTED_ACTIVITIES));
  return list && `There's ${list} in the area.`;
}

function describeFacilities(site: DescriptionInput): string {
  const present = [
    site.hasTables && 'picnic tables',
    site.fire && site.hasFireRings && 'fire rings',
    site.toilets && (site.toiletType ? `a ${site.toiletType} toilet` : 'a toilet'),
    site.water && (site.hasHandPump ? 'drinking water from a hand pump' : 'drinking water'),
    ...site.facilities,
  ].filter((facility) => typeof facility === 'string');
  const absent = joinPhrases(
    [site.toilets === false && 'toilet', site.water === false && 'drinking water'],
    ' or ',
  );

  if (present.length > 0)
    return `You'll find ${listFormat.format(present)}${absent && `, but no ${absent}`}.`;
  return absent && `It has no ${absent}, so come prepared.`;
}

function describeRoad({ accessMode, roadConditions }: DescriptionInput): string {
  const conditions = listFormat.format(roadConditions);
  if (accessMode !== 'highClearance') return conditions && `The road in is ${conditions} in places.`;
  return `The road in ${conditions && `is ${conditions}${roadConditions.length > 1 ? ',' : ''} and `}calls for a high-clearance vehicle.`;
}

function describeUncertainAccess({ accessSignals }: DescriptionInput): string | false {
  const isNearRoad = accessSignals.has('nearRoad') || accessSignals.has('roadDirections');
  if (accessSignals.has('backcountry') && !isNearRoad && !accessSignals.has('vehicleFacts'))
    return 'Expect to arrive on foot or by water.';
  if (OFF_ROAD_SIGNALS.some((signal) => accessSignals.has(signal)))
    return 'You may not be able to drive all the way in.';
  return accessSignals.has('nearRoad') && 'A road passes close by.';
}

function describeRvFit(site: DescriptionInput): string | false {
  if (site.hasTrailerWarning) return "It's a poor fit for large RVs and trailers.";
  if (site.bigRig) return "There's room for a big rig.";
  if (site.accessMode !== 'drive' || site.allowsRvs === null) return false;
  return site.allowsRvs ? 'RVs are allowed.' : site.maxVehicleLengthFt === null && "It isn't set up for RVs.";
}

function describeAccess(site: DescriptionInput): string {
  const { accessMode, accessSignals } = site;
  if (accessMode === 'boat') return 'You reach it by water.';
  if (accessMode === 'hike')
    return accessSignals.has('hikeOnly') ? 'You reach it on foot.' : "You can't drive to it.";
  return joinPhrases([
    describeRoad(site),
    accessMode === null && describeUncertainAccess(site),
    accessSignals.has('walkIn') && 'Some or all sites are a walk from the parking.',
    describeRvFit(site),
  ]);
}

function describeSeason({ season }: DescriptionInput): string | null {
  return (
    season &&
    (season === 'All year'
      ? 'It stays open all year, weather allowing.'
      : `The usual season runs from ${season}.`)
  );
}

function describeNotices({ notices, fire, permitRequired, isNationalParkUnit }: DescriptionInput): string {
  const applicable = notices.filter(
    (notice) => notice !== 'firstCome' || !notices.includes('reservationRequired'),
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
  const sections = [
    describeOverview,
    describeSetting,
    describeFacilities,
    describeActivities,
    describeSeason,
    describeAccess,
    describeNotices,
  ];
  return joinPhrases(sections.map((describeSection) => describeSection(site)));
}
