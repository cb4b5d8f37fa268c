import { createHash } from 'node:crypto';

import { isNewerVersion } from '../../src/domain/dataVersion';

/** Ties a data version to the content that was built under it. */
export interface ReleaseLock {
  version: string;
  sha256: string;
}

export function createReleaseLock(version: string, sitesJson: string): ReleaseLock {
  return { version, sha256: createHash('sha256').update(sitesJson).digest('hex') };
}

/** The app imports only a newer version, so changed content under an old version would never reach installed apps. */
export function assertVersionRaised(next: ReleaseLock, previous: ReleaseLock): void {
  if (next.sha256 === previous.sha256 || isNewerVersion(next.version, previous.version)) return;
  throw new Error(
    `The site content changed, but version ${next.version} is not newer than ${previous.version}. Raise "version" in pipeline/state/release.json.`,
  );
}
