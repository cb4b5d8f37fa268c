import { withSourceDirectory } from '../../test/withSourceDirectory';
import type { SourceRecord } from '../sourceRecord';
import { parseUrlKeys, textField } from './fields';
import { readBcRecreationSites } from './readBcRecreationSites';
import { readBlmPages } from './readBlmPages';
import { readBlmPoints } from './readBlmPoints';
import { readNpsCampgrounds } from './readNpsCampgrounds';
import { readRidbSummaries } from './readRidb';
import { repairArchiveText } from './readUsfsArchive';
import { readUsfsInventory } from './readUsfsInventory';
import { readUsfsOpportunities } from './readUsfsOpportunities';

function readRows(
  readRecords: (directory: string) => SourceRecord[],
  rowsByPath: Record<string, object[]>,
): SourceRecord[] {
  const entries = Object.entries(rowsByPath).map(([path, rows]) => [
    path,
    rows.map((row) => JSON.stringify(row)),
  ]);
  return withSourceDirectory(Object.fromEntries(entries), readRecords);
}

describe('fields', () => {
  it('converts HTML to plain text', () => {
    expect(textField.parse('<h2>Overview</h2><p>Elk &amp; <a href="/x">deer</a></p>')).toBe('Elk & deer');
  });

  it.each([
    ['https://www.fs.usda.gov/recarea/x/recarea/?recid=42', ['usfs:42']],
    ['https://www.recreation.gov/camping/campgrounds/7', ['ridb:7']],
    ['https://www.blm.gov/visit/marmot-flat', ['blmPage:marmot-flat']],
    ['https://www.sitesandtrailsbc.ca/resource/REC9', ['bc:REC9']],
    ['https://example.com/?recid=42', []],
  ])('parses the record key in %s', (url, expected) => {
    expect(parseUrlKeys(url)).toEqual(expected);
  });

  it('restores the apostrophes and sentence breaks of the 2016 pages', () => {
    expect(repairArchiveText('The miner | s camp.Quiet | No water')).toBe(
      "The miner's camp. Quiet\nNo water",
    );
  });

  it('restores a foot mark of the 2016 pages', () => {
    expect(repairArchiveText('Keep rigs under 28 | long')).toBe("Keep rigs under 28' long");
  });
});

describe('Forest Service', () => {
  it.each([
    [{ openstatus: 'closed' }, undefined],
    [{ openstatus: 'temporarily closed' }, 'closed'],
    [{ markeractivity: 'Group Camping' }, 'group only'],
  ])('reads the exclusion of an opportunity with %j', (fields, expected) => {
    const row = {
      recareaid: 1,
      recareaname: 'Marmot',
      forestname: 'Test',
      recareaurl: 'https://example.com',
      latitude: 44,
      longitude: -114,
      openstatus: 'open',
      ...fields,
    };
    const [record] = readRows(readUsfsOpportunities, {
      'federal/usfs_recreation_opportunities.jsonl': [row],
    });
    expect(record?.exclusion).toBe(expected);
  });

  it.each([
    ['Y', 'charged'],
    ['N', 'unconfirmedFree'],
  ])('reads the inventory fee flag %s as %s', (flag, expected) => {
    const [record] = readRows(readUsfsInventory, {
      'federal/usfs_infra_california.jsonl': [],
      'federal/usfs_infra_campgrounds.jsonl': [
        { site_cn: '1.010', latitude: 44, longitude: -114, fee_charged: flag },
      ],
    });
    expect(record).toMatchObject({ key: 'infra:1.010', feeFlag: expected });
  });
});

describe('BLM', () => {
  const freeSubtype = 'Campsite - Primitive - Non Reservable - No Fee';

  it.each([
    [{}, { feeFlag: 'free' }],
    [{ FET_SUBTYPE: 'Campsite - Primitive - Non Reservable - Fee' }, { feeFlag: 'charged' }],
    [{ FET_SUBTYPE: 'Campground' }, { feeFlag: undefined }],
    [{ UNIT_NAME: 'Deschutes Wild and Scenic River' }, { feeFlag: 'charged' }],
    [{ FET_NAME: 'Marmot Bar (R1.25L)' }, { feeFlag: 'charged' }],
    [{ FET_NAME: 'Marmot Bar (M1.25L)' }, { feeFlag: 'free', accessSignals: ['boatOnly', 'possibleShore'] }],
    [{ _coordinate_offset_m: 900 }, { position: null }],
  ])('reads a point with %j', (fields, expected) => {
    const row = {
      Original_GlobalID: 'a',
      FET_NAME: 'Marmot',
      FET_SUBTYPE: freeSubtype,
      LAT: 44,
      LONG: -114,
      ...fields,
    };
    const [record] = readRows(readBlmPoints, {
      'federal/blm_primitive_campsites.jsonl': [row],
      'federal/blm_recreation_site_points.jsonl': [],
    });
    expect(record).toMatchObject(expected);
  });

  it.each(['Marmot Flat - New Mexico', 'Marmot Flat -'])(
    'removes the state suffix of the page name "%s"',
    (name) => {
      const [record] = readRows(readBlmPages, {
        'federal/blm_web_pages.jsonl': [{ url: 'https://example.com/visit/a', name, description: '' }],
      });
      expect(record?.name).toBe('Marmot Flat');
    },
  );
});

describe('National Park Service', () => {
  const readFeeFlags = (...feeLists: object[][]) =>
    readRows(readNpsCampgrounds, {
      'federal/nps_campgrounds.jsonl': feeLists.map((fees, index) => ({
        id: `${index}`,
        parkCode: 'test',
        name: 'Marmot',
        description: '',
        campsites: {},
        accessibility: {},
        fees,
      })),
    }).map(({ feeFlag }) => feeFlag);

  it('reads a zero cost as free, any other cost as charged and no cost as unknown', () => {
    expect(readFeeFlags([{ cost: '0.00' }], [{ cost: '0.00' }, { cost: '9.00' }], [])).toEqual([
      'free',
      'charged',
      undefined,
    ]);
  });

  it('applies an entrance fee to every campground of the park', () => {
    expect(
      readFeeFlags([{ cost: '0.00' }], [{ cost: '0.00', description: 'The entrance fee is extra.' }]),
    ).toEqual(['charged', 'charged']);
  });
});

it('reads a false flag of a Recreation.gov summary as not reported', () => {
  const row = {
    facility_id: '1',
    name: 'Marmot',
    lat: 44,
    lon: -114,
    reservable: false,
    total_sites: 0,
    pets: false,
    campfires: false,
    confirmed_free: false,
  };
  const [record] = readRows(readRidbSummaries, { 'federal/ridb_campground_summaries.jsonl': [row] });
  expect(record?.facts).toEqual({});
});

it('reads the British Columbia closure indicator', () => {
  const row = {
    FOREST_FILE_ID: 'REC1',
    PROJECT_NAME: 'Marmot',
    LATITUDE: 51,
    LONGITUDE: -121,
    DEFINED_CAMPSITES: 2,
    CLOSURE_IND: 'Y',
  };
  expect(readRows(readBcRecreationSites, { 'open/bc-recreation-sites.jsonl': [row] })[0]?.exclusion).toBe(
    'closed',
  );
});
