import { FLICKR_NOTICE } from '../../domain/photo';

interface Credit {
  title: string;
  subtitle: string;
  url: string | null;
}

/** Each provider's required notice appears word for word. */
export const CREDIT_GROUPS: { title: string; credits: Credit[] }[] = [
  {
    title: 'Campsites',
    credits: [
      {
        title: 'U.S. land agencies',
        subtitle:
          'Contains modified data from the USDA Forest Service, Bureau of Land Management, National Park Service, Recreation.gov (RIDB), U.S. Geological Survey and U.S. Census Bureau. Not endorsed by these agencies.',
        url: null,
      },
      {
        title: 'Agency data license',
        subtitle: 'Public domain. Recreation.gov and Forest Service inventory records are under CC BY 4.0.',
        url: 'https://creativecommons.org/licenses/by/4.0/',
      },
      {
        title: '© OpenStreetMap contributors',
        subtitle:
          'Campsites, dump stations, water, trails, roads and the OpenStreetMap map, under the ODbL 1.0.',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        title: 'Recreation Sites and Trails BC',
        subtitle: 'Contains information licensed under the Open Government Licence – British Columbia.',
        url: 'https://www2.gov.bc.ca/gov/content/data/policy-standards/data-policies/open-data/open-government-licence-bc',
      },
      {
        title: 'Pinyon’s site database',
        subtitle:
          'Offered under the Open Database License (ODbL) 1.0. You may copy, share and adapt it if you credit these sources and keep it under the same license.',
        url: 'https://opendatacommons.org/licenses/odbl/1-0/',
      },
    ],
  },
  {
    title: 'Around each site',
    credits: [
      {
        title: 'Towns',
        subtitle: 'Town names from GeoNames (geonames.org), CC BY 4.0, filtered.',
        url: 'https://www.geonames.org',
      },
      {
        title: 'Cell signal',
        subtitle: 'Source: FCC National Broadband Map, provider-reported mobile availability.',
        url: 'https://broadbandmap.fcc.gov',
      },
      {
        title: 'Elevation, climate and land',
        subtitle:
          'Elevation: USGS 3DEP and Mapzen Terrain Tiles. Climate: NOAA NCEI. Land: BLM and USDA Forest Service.',
        url: null,
      },
      { title: 'Offline map', subtitle: 'Made with Natural Earth.', url: 'https://www.naturalearthdata.com' },
    ],
  },
  {
    title: 'Online services',
    credits: [
      {
        title: 'Weather',
        subtitle: 'Observations, forecasts and alerts from the National Weather Service.',
        url: 'https://www.weather.gov',
      },
      { title: 'Photos', subtitle: FLICKR_NOTICE, url: 'https://www.flickr.com' },
      {
        title: 'Drive estimates',
        subtitle: 'Routing by OSRM, on data © OpenStreetMap contributors (ODbL).',
        url: 'https://project-osrm.org',
      },
      {
        title: 'Hiking and biking',
        subtitle: 'Found with the Overpass API, in data © OpenStreetMap contributors (ODbL).',
        url: 'https://overpass-api.de',
      },
      {
        title: 'Google Maps terms',
        subtitle: 'These apply to the road, satellite and terrain maps.',
        url: 'https://maps.google.com/help/terms_maps/',
      },
      {
        title: 'Google privacy policy',
        subtitle: 'This covers what the map sends to Google.',
        url: 'https://policies.google.com/privacy',
      },
    ],
  },
  {
    title: 'In the app',
    credits: [
      {
        title: 'Comfortaa typeface',
        subtitle: '© The Comfortaa Project Authors, SIL Open Font License 1.1.',
        url: 'https://openfontlicense.org',
      },
      {
        title: 'Lucide icons',
        subtitle: '© Lucide contributors, ISC License.',
        url: 'https://lucide.dev/license',
      },
    ],
  },
];
