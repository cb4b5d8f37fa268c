import { join } from 'node:path';

import * as z from 'zod';

import type { SourceRecord } from '../sourceRecord';
import { textField } from './fields';
import { readJsonLines } from './readJsonLines';

const commonShape = { url: z.url(), retrieved_date: z.iso.date(), fee_text: textField };
const rowSchema = z.discriminatedUnion('agency', [
  z.object({ agency: z.literal('USFS'), recareaid: z.int(), ...commonShape }),
  z.object({ agency: z.literal('BLM'), FacilityID: z.string(), ...commonShape }),
]);

/** Fee text quoted from individual agency pages. These records have no position and join by key alone. */
export function readFeeChecks(sourceDirectory: string): SourceRecord[] {
  return readJsonLines(join(sourceDirectory, 'federal/agency_page_fee_checks.jsonl'), rowSchema).map(
    (row) => {
      const checkedKey = row.agency === 'USFS' ? `usfs:${row.recareaid}` : `ridb:${row.FacilityID}`;
      return {
        key: `check:${checkedKey}`,
        references: [checkedKey],
        dataset: 'feeChecks',
        publisher: row.agency === 'USFS' ? 'Forest Service' : 'Bureau of Land Management',
        capturedOn: row.retrieved_date,
        url: row.url,
        position: null,
        isCampsite: false,
        text: { fee: row.fee_text },
      };
    },
  );
}
