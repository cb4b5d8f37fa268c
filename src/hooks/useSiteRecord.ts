import { useEffect, useState } from 'react';

import { readSite } from '../database/siteRepository';
import type { Site } from '../domain/site';
import { useDependencies } from './useDependencies';

interface SiteRecord {
  /** `null` while loading, after a failure, and when the database has no such site. */
  site: Site | null;
  status: 'loading' | 'loaded' | 'failed';
}

/** Reads the fields that the in-memory summary lacks. The status stays `failed` during a retry. */
export function useSiteRecord(siteId: string): SiteRecord & { retryRead(): void } {
  const { database } = useDependencies();
  const [record, setRecord] = useState<SiteRecord>({ site: null, status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    readSite(database, siteId).then(
      (site) => setRecord({ site, status: 'loaded' }),
      () => setRecord({ site: null, status: 'failed' }),
    );
  }, [database, retryCount, siteId]);

  return { ...record, retryRead: () => setRetryCount((count) => count + 1) };
}
