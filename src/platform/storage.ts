import type { DataMeta } from '../domain/site';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type BundledFileName = 'sites.json' | 'towns.json' | 'outlines.json';

/** The ASCII-only files of `src/assets/data`, which ship beside the JavaScript bundle. */
export interface BundledData {
  meta: DataMeta;
  readText(fileName: BundledFileName): Promise<string>;
}

export interface ImageCache {
  /** Deletes the cached photos and map tiles. */
  clear(): Promise<void>;
}
