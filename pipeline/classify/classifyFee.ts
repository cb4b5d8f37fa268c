import type { Site } from '../../src/domain/site';
import { getProse, isCurrent, joinText, type FeeClaim, type Place, type SourceRecord } from '../sourceRecord';
import { classifyFeeProse, classifyFeeText } from './feeText';

export type FeeVerdict =
  { status: 'free'; evidence: SourceRecord } | { status: 'charges a fee' | 'no evidence of being free' };

export function getEvidenceType({ publisher }: SourceRecord): Site['feeEvidence'] {
  return publisher === 'OpenStreetMap' ? 'community' : 'agency';
}

function getFeeClaim(record: SourceRecord): FeeClaim | undefined {
  const textClaim = classifyFeeText(record.text.fee ?? '');
  if (!isCurrent(record)) return textClaim && (textClaim === 'free' ? 'corroboratesFree' : 'likelyCharged');

  const proseClaim = classifyFeeProse(joinText(getProse(record), record.text.stayLimit, record.text.season));
  if ([record.feeFlag, textClaim, proseClaim].includes('charged')) return 'charged';
  // Free text counts as evidence only from an agency; from OpenStreetMap only the `fee` tag does.
  return (
    textClaim ??
    (record.dataset === 'osm' || record.dataset === 'bc' ? undefined : proseClaim) ??
    record.feeFlag
  );
}

/** Decides whether a place is free, and returns the record that proves it. Any recent charge overrules every claim. */
export function classifyFee(place: Place): FeeVerdict {
  const claims = place.map(getFeeClaim);
  const findRecord = (claim: FeeClaim) => place[claims.indexOf(claim)];
  if (findRecord('charged')) return { status: 'charges a fee' };

  const freeRecord = findRecord('free');
  if (freeRecord && freeRecord.dataset !== 'osm') return { status: 'free', evidence: freeRecord };
  if (findRecord('likelyCharged')) return { status: 'no evidence of being free' };

  const confirmedRecord = (freeRecord ?? findRecord('corroboratesFree')) && findRecord('unconfirmedFree');
  // An undated tag is not enough for a campground that Recreation.gov lists without calling it free.
  const isUnconfirmedListing =
    place.some(({ publisher }) => publisher === 'Recreation.gov') && !findRecord('corroboratesFree');
  const evidence = confirmedRecord ?? (isUnconfirmedListing ? undefined : freeRecord);
  return evidence ? { status: 'free', evidence } : { status: 'no evidence of being free' };
}
