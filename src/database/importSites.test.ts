import { buildSite } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { DamagedBundleError, importSites, isImportNeeded } from './importSites';
import { migrateDatabase } from './migrations';
import { readDataMeta, readSite, readSiteSummaries } from './siteRepository';

const IMPORT_STATEMENT_COUNT = 6;
const oldSite = buildSite({ id: 'old', name: 'Old Flat' });
const newSite = buildSite({ id: 'new', name: 'Cañon "O’Neil"; DROP TABLE sites' });

function buildBundledData(sites, version, json = JSON.stringify(sites)) {
  return { meta: { version, siteCount: sites.length, builtAt: '2027-01-10' }, readText: async () => json };
}

async function createImportedDatabase() {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  await importSites(database, buildBundledData([oldSite], '1'));
  return database;
}

async function readStoredState(database) {
  return [await readDataMeta(database), await readSiteSummaries(database), await readSite(database, 'old')];
}

it('stores each site whole', async () => {
  const database = await createImportedDatabase();
  await importSites(database, buildBundledData([newSite], '2'));
  expect(await readSite(database, 'new')).toEqual(newSite);
});

it('removes the sites that the new version lacks', async () => {
  const database = await createImportedDatabase();
  await importSites(database, buildBundledData([newSite], '2'));
  expect((await readSiteSummaries(database)).map((site) => site.id)).toEqual(['new']);
});

it.each([...Array(IMPORT_STATEMENT_COUNT + 1).keys()])(
  'leaves the previous sites whole when the import fails after %d statements',
  async (statementCount) => {
    const database = await createImportedDatabase();
    const expectedState = await readStoredState(database);
    const failingDatabase = {
      ...database,
      executeBatch: (statements) =>
        database.executeBatch([...statements.slice(0, statementCount), { sql: 'DELETE FROM missing_table' }]),
    };

    await expect(importSites(failingDatabase, buildBundledData([newSite], '2'))).rejects.toThrow(
      'missing_table',
    );
    expect(await readStoredState(database)).toEqual(expectedState);
  },
);

it.each([
  ['is truncated', JSON.stringify([newSite]).slice(0, -20)],
  ['is empty', ''],
  ['has too few sites', '[]'],
  ['has an invalid latitude', JSON.stringify([{ ...newSite, lat: 95 }])],
])('rejects a bundled file that %s', async (_condition, json) => {
  const database = await createImportedDatabase();
  await expect(importSites(database, buildBundledData([newSite], '2', json))).rejects.toThrow(
    DamagedBundleError,
  );
  expect(await readSite(database, 'old')).toEqual(oldSite);
});

it.each([
  ['2027.1.1', null, true],
  ['2027.2.1', '2027.1.1', true],
  ['2027.1.1', '2027.1.1', false],
  ['2027.1.1', '2027.2.1', false],
])('with bundled version %s and stored version %s, isImportNeeded is %s', (bundled, stored, expected) => {
  expect(isImportNeeded({ version: bundled }, stored && { version: stored })).toBe(expected);
});
