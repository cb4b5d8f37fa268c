import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import meta from '../../assets/data/meta.json';
import type { BundledData } from '../storage';

export const phoneBundledData: BundledData = {
  meta,

  // The library's `utf8` decoder runs in JavaScript and takes seconds. The files are ASCII, so `atob` suffices.
  async readText(fileName) {
    const base64 =
      Platform.OS === 'android'
        ? await readFileAssets(`data/${fileName}`, 'base64')
        : await readFile(`${MainBundlePath}/${fileName}`, 'base64');
    return atob(base64);
  },
};
