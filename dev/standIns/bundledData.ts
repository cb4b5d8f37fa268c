import type { BundledData } from '../../src/platform/storage';
import { getSettings } from '../settings/settingsStore';
import { waitForSlowMode } from './waitForSlowMode';

async function fetchBundledFile(fileName: string): Promise<Response> {
  const response = await fetch(`/bundled/${fileName}`);
  if (!response.ok) throw new Error(`Request for ${fileName} failed with status ${response.status}.`);
  return response;
}

export async function loadBundledData(): Promise<BundledData> {
  return {
    meta: await (await fetchBundledFile('meta.json')).json(),
    async readText(fileName) {
      if (fileName === 'sites.json') {
        await waitForSlowMode('siteImport');
        if (getSettings().siteImport === 'failing') throw new Error('siteImport is set to "failing".');
      }
      return (await fetchBundledFile(fileName)).text();
    },
  };
}
