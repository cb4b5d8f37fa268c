import { anyOf } from '../anyOf';
import { selectMatchingKeys } from '../collections';
import { joinText } from '../sourceRecord';
import { detectFeature, hasAffirmation, hasSentence, splitSentences } from './sentences';

const WATER_BODY_NAME = String.raw`(?:(?:North|South|East|West|Middle) Fork (?:of )?(?:the )?)?(?:(?:[A-Z][a-z']+ ){1,3}(?:Creek|River|Lake|Reservoir|Pond|Inlet)|Lake [A-Z][a-z]+)`;
const NAMED_WATERSIDE = new RegExp(
  String.raw`\b(?:[Oo]n|[Aa]long(?:side)?|[Bb]eside|[Nn]ext to|[Aa]djacent to|(?:banks?|shores?|shoreline|edge|end|side) of) (?:the )?(?!The |This )(${WATER_BODY_NAME})\b(?! (?:[A-Z]|(?:road|trail|drainage|valley|area|canyon|forest)\b)|')`,
);
const OTHER_PLACE =
  /\b(?:miles?|km|kilomet\w+|nearby|trails?|from|drive|views?|fishing (?:on|along)|minutes?)\b/i;

const DISTANT_PLACE = /\b(?:miles?|km|kilomet\w+|nearby|trails?|minutes?)\b/i;
const LAKE_NAME = /\b(?:lakes?|reservoir|pond)\b/i;

const WATERSIDES = {
  lake: /\blake ?(?:side|front|shore)\b|\b(?:on|beside|(?:shores?|end|side) of|next to) (?:a|the|this) (?:[\w-]+,? ){0,3}(?:lake|reservoir)\b/i,
  river: /\briver(?:side|front|bank)\b|\b(?:on|along|beside|banks? of|next to) (?:a|the) river\b/i,
  creek: anyOf(
    /\b(?:creek|stream)[ -]?side\b/,
    /\b(?:on|along|beside|banks? of|next to) (?:a|the) (?:[\w-]+ ){0,2}(?:creek|stream)\b/,
  ),
};

const TERRAINS = {
  meadow: /\b(?:in|beside|edge of|next to|adjacent to|overlook\w*) (?:an?|the) (?:[a-z-]+,? ){0,3}meadow\b/,
  canyon:
    /\b(?:with)?in (?:an?|the) (?:[a-z-]+,? ){0,3}canyon\b|\b(?:[Nn]estled|[Ll]ocated|[Ss]ituated) (?:with)?in (?:the )?(?:[A-Z]\w+ ){1,3}Canyon\b(?! [A-Z])/,
  ridge: /\b(?:on|along|atop) (?:an?|the) (?:[a-z-]+,? ){0,2}ridge(?:line|top)?\b/,
};

/** Case-sensitive, so that place names such as "Pine Creek" do not count. */
const TREES = {
  'ponderosa pine': /\b[Pp]onderosa [Pp]ines?\b/,
  'lodgepole pine': /\b[Ll]odgepole [Pp]ines?\b/,
  pine: /(?<![Pp]onderosa |[Ll]odgepole |[Pp]inyon |Mountain )\bpines?\b(?! (?:beetle|marten))/,
  fir: /\bfirs?\b|\bFir trees\b/,
  spruce: /\bspruces?\b/,
  cedar: /\bcedars?\b/,
  hemlock: /\bhemlocks?\b/,
  aspen: /\baspens?\b/,
  cottonwood: /\bcottonwoods?\b/,
  oak: /(?<!poison )\boaks?\b/,
  pinyon: /\bpi(?:ny|\u00f1|n)ons?\b/,
  juniper: /\bjunipers?\b/,
  hardwood: /\bhardwoods?\b/,
};

const ACTIVITIES = {
  fishing: /\b(?:fishing(?! (?:licen|regulation))|anglers?|fishermen)\b/i,
  hiking: /\b(?:hiking|hikers)\b/i,
  paddling: /\b(?:canoeing|kayaking|paddling|rafting)\b/i,
  boating: /\bboating\b/i,
  swimming: /\bswimming\b/i,
  'mountain biking': /\bmountain bik(?:ing|ers)\b/i,
  'horseback riding': /\bhorseback riding\b/i,
  'off-road riding': /\b(?:OHV|ATV|ORV|motorcycle) (?:riding|riders|trails?|enthusiasts)\b/i,
  climbing: /\brock climb(?:ing|ers)\b/i,
  hunting: /\b(?:hunting(?! (?:licen|regulation))|hunters)\b/i,
  'wildlife watching': /\b(?:wildlife (?:viewing|watching)|bird ?watching|birding)\b/i,
};

const FACILITIES = {
  'food lockers':
    /\b(?:bear[ -](?:proof |resistant )?(?:food )?(?:box(?:es)?|lockers?|caches?)|food (?:storage )?(?:lockers?|box(?:es)?))\b/i,
  'horse corrals': /\bcorrals\b/,
  'hitching rails': /\bhitch(?:ing)? (?:rails?|posts?|racks?)\b/i,
  'a boat launch': /\bboat (?:launch|ramp)\b/i,
  'a dock': /\ba (?:(?:small|new|floating|fishing|boat|wooden) )*(?:dock|wharf)\b/i,
  'a sandy beach': /\bsandy? beach\b/i,
};

/** Each must qualify the site itself, as in "a small, quiet site". */
const CHARACTERS = {
  small: createCharacterPattern('small|tiny'),
  quiet: createCharacterPattern('quiet|peaceful'),
  remote: createCharacterPattern('remote|secluded'),
  popular: createCharacterPattern('popular|busy'),
};

const SHADE = /\b(?:[Ss]haded|[Ss]hady|(?:ample|plenty of|good|lots of) shade)\b/;
const VIEWS =
  /\b(?:panoramic|scenic|spectacular|great|good|beautiful|impressive|incredible|stunning) (?:\w+ )?(?:views?|vistas?)\b/i;

const ROAD_CONDITIONS = {
  rough: anyOf(
    /\b(?:rough|rocky|rutted),? (?:[\w-]+,? ){0,3}(?:road|access)\b/,
    /\b(?:road|access)\b.{0,30}\b(?:is|are|be) (?:\w+,? ){0,3}rough\b/,
  ),
  narrow: /\bnarrow,? (?:[\w-]+,? ){0,3}road\b|\broad (?:\w+ ){0,3}is (?:\w+,? ){0,3}narrow\b/i,
  steep: /\bsteep,? (?:[\w-]+,? ){0,2}road\b|\broad (?:\w+ ){0,4}is (?:\w+,? ){0,3}steep\b/i,
};

const NOTICES = {
  wetRoad:
    /\b(?:impassable|muddy|slick|slippery)\b.{0,25}\b(?:when wet|wet (?:weather|conditions)|after (?:\w+ )?rain)/i,
  wind: /\b(?:prone to|subject to|exposed to) (?:\w+ )?winds?\b|\bcan (?:be|get) (?:very |quite )?windy\b/i,
  firstCome: /\bfirst[ -]come\b/i,
  reservationRequired: /(?<!\bno\b.*)\breservations? (?:is |are )?required/i,
  packOut: anyOf(
    /\bpack[ -](?:it[ -])?(?:in\b.{0,12}pack|out\b)/,
    /\bno (?:garbage|trash) (?:service|collection|pick|facilit|can|recept)/,
    /\b(?:garbage|trash) (?:services?|collection) (?:is |are )?not/,
  ),
  bears: anyOf(
    /\bbear (?:country|habitat|aware)/,
    /\b(?:grizzly|bears) (?:\w+ ){0,2}(?:frequent|area|present)/,
    /\bfood storage (?:order|requirement|regulation)/,
  ),
  loggingTraffic: /\b(?:logging|industrial) (?:trucks?|traffic)|\bactive (?:logging|log haul\w*) road/i,
};

function createCharacterPattern(adjectives: string): RegExp {
  return new RegExp(
    String.raw`(?:^|\b(?:is an?|this) )(?:an? )?(?:[\w-]+,? ){0,2}(?:${adjectives}),? (?:(?!lake|with|for|and )[\w-]+,? ){0,2}(?:campground|campsite|site|camping area)\b`,
    'i',
  );
}

export type Waterside = keyof typeof WATERSIDES;
export type Terrain = keyof typeof TERRAINS;
export type Notice = keyof typeof NOTICES;

/** The details that only the description uses. */
export interface Features {
  waterBodyName: string | undefined;
  waterside: Waterside | undefined;
  terrain: Terrain | undefined;
  trees: string[];
  characters: string[];
  hasViews: boolean;
  isShaded: boolean;
  isWooded: boolean;
  activities: string[];
  facilities: string[];
  roadConditions: string[];
  notices: Notice[];
}

export function extractFeatures(
  name: string,
  description: string,
  rules: string,
  directions: string,
): Features {
  const settingText = splitSentences(description)
    .filter((sentence) => !OTHER_PLACE.test(sentence))
    .slice(0, 4)
    .join('\n');
  const nearText = splitSentences(description)
    .filter((sentence) => !DISTANT_PLACE.test(sentence))
    .slice(0, 4)
    .join('\n');
  const isNear = (pattern: RegExp) => hasAffirmation(nearText, pattern);
  const isInSetting = (pattern: RegExp) => hasAffirmation(settingText, pattern);
  const isAnywhere = (pattern: RegExp) => hasSentence(joinText(description, rules, directions), pattern);
  return {
    waterBodyName: NAMED_WATERSIDE.exec(settingText)?.[1],
    // At a site named for a lake, a creek in the text is only its inlet or outlet.
    waterside: selectMatchingKeys(WATERSIDES, isInSetting).find(
      (waterside) => waterside === 'lake' || !LAKE_NAME.test(name),
    ),
    characters: selectMatchingKeys(CHARACTERS, isNear),
    hasViews: isNear(VIEWS),
    terrain: selectMatchingKeys(TERRAINS, isInSetting)[0],
    trees: /\b(?:logged|burned|beetle|harvested|removed)\b/i.test(description)
      ? []
      : selectMatchingKeys(TREES, isNear),
    isShaded: hasSentence(nearText, SHADE, /\b(?:no|not|little|structures?|ramadas?|shelters?|tables?)\b/i),
    isWooded: isInSetting(/\b(?:treed|forested|wooded|timbered),? (?:[\w-]+,? ){0,3}(?:camp\w*|sites?)\b/i),
    activities: selectMatchingKeys(ACTIVITIES, (pattern) =>
      hasSentence(description, pattern, /\b(?:no|not|prohibited|closed|poor|restrict\w+)\b/i),
    ),
    facilities: selectMatchingKeys(FACILITIES, (pattern) => detectFeature(description, pattern) === true),
    roadConditions: selectMatchingKeys(ROAD_CONDITIONS, isAnywhere),
    notices: selectMatchingKeys(NOTICES, isAnywhere),
  };
}
