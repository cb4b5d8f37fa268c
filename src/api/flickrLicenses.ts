import type { Photo } from '../domain/photo';

const createCcLicense = (terms: string, version: string) => ({
  name: `CC ${terms.toUpperCase()} ${version}`,
  url: `https://creativecommons.org/licenses/${terms}/${version}/`,
});

/** The licenses that allow commercial use and cropping. */
export const SEARCHED_LICENSE_IDS = [4, 5, 7, 8, 9, 10, 11, 12];

/** By Flickr's id. Id 0, all rights reserved, is no license. */
export const FLICKR_LICENSES: Readonly<Record<string, Photo['license']>> = {
  1: createCcLicense('by-nc-sa', '2.0'),
  2: createCcLicense('by-nc', '2.0'),
  3: createCcLicense('by-nc-nd', '2.0'),
  4: createCcLicense('by', '2.0'),
  5: createCcLicense('by-sa', '2.0'),
  6: createCcLicense('by-nd', '2.0'),
  7: { name: 'No known restrictions', url: 'https://www.flickr.com/commons/usage/' },
  8: { name: 'US government work', url: 'https://www.usa.gov/government-copyright' },
  9: { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
  10: { name: 'Public domain', url: 'https://creativecommons.org/publicdomain/mark/1.0/' },
  11: createCcLicense('by', '4.0'),
  12: createCcLicense('by-sa', '4.0'),
  13: createCcLicense('by-nd', '4.0'),
  14: createCcLicense('by-nc', '4.0'),
  15: createCcLicense('by-nc-sa', '4.0'),
  16: createCcLicense('by-nc-nd', '4.0'),
};
