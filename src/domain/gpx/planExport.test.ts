import { buildFavorite } from '../../../test/builders';
import { MAX_FILE_BYTES } from './gpxFormat';
import { planExport } from './planExport';
import { serializeGpx } from './serializeGpx';

const buildFavorites = (count, note = '') =>
  Array.from({ length: count }, (_, index) =>
    buildFavorite({ siteId: `s${index}`, lat: 38 + index / 70_000, note }),
  );

describe('planExport', () => {
  it.each([
    [0, []],
    [10_000, [10_000]],
    [10_001, [10_000, 1]],
  ])('splits %i places at the waypoint limit', (count, expectedSizes) => {
    expect(planExport(buildFavorites(count)).map((part) => part.length)).toEqual(expectedSizes);
  });

  it('keeps every file under the size limit', () => {
    const parts = planExport(buildFavorites(4000, '"'.repeat(500)));

    expect(parts.flat()).toHaveLength(4000);
    for (const part of parts) expect(Buffer.byteLength(serializeGpx(part))).toBeLessThan(MAX_FILE_BYTES);
  });
});
