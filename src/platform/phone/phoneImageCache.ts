import { Image } from 'expo-image';

import type { ImageCache } from '../storage';
import { clearTileCache } from './tileCache';

export const phoneImageCache: ImageCache = {
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), clearTileCache()]);
  },
};
