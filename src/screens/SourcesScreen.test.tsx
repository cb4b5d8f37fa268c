import { screen } from '@testing-library/react-native';

import { buildSite } from '../../test/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../test/renderApp';

const REQUIRED_NOTICES = [
  /Contains modified data from the USDA Forest Service.*Not endorsed by these agencies\./,
  '© OpenStreetMap contributors',
  /Open Government Licence – British Columbia/,
  /GeoNames.*CC BY 4\.0/,
  /FCC National Broadband Map/,
  /USGS 3DEP.*NOAA NCEI/,
  /not endorsed or certified by SmugMug, Inc\./,
  /OSRM/,
];

async function openSources() {
  const dependencies = await renderApp({ sites: [buildSite()] });
  await openTab('Settings');
  await pressButton('Sources and licenses');
  return dependencies;
}

it('shows every required notice', async () => {
  await openSources();
  expect(REQUIRED_NOTICES.filter((notice) => screen.queryByText(notice) === null)).toEqual([]);
});

it('links the offer of the site database to the ODbL', async () => {
  const { links } = await openSources();
  await pressControl('link', /Offered under the Open Database License/);
  expect(links.openUrl).toHaveBeenCalledWith('https://opendatacommons.org/licenses/odbl/1-0/');
});
