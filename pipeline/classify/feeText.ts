import { anyOf } from '../anyOf';
import { hasSentence, splitSentences } from '../extract/sentences';

const PRICE =
  /\$ ?(?!0+(?:\.0+)?(?![.\d]*[1-9]))\.?\d|\b[1-9]\d*(?:\.\d\d)? (?:dollars|per night|\/ ?night)|\b[1-9]\d*\$/i;
const BARE_FREE = /^(?:no|none|free|\$?0(?:\.00)?)(?:\.|$)/i;
const FREE_STATEMENT =
  /\bnon?[ -](?:(?:camping|overnight|use|user|recreation|nightly|campground|permits?|passes|day use|or|and),? )*(?:fees?|charge|cost)\b(?: (?:or|and) (?:pass(?:es)?|permits?))?(?: (?:is |are )?(?:being |currently )?(?:charged|collected|assessed))?|\b(?:camping fees?: |fee[ -])?(?<!-|weed )free\b(?: of charge)?|\$0(?:\.00)?|\bnot a fee site|\bfees are not collected|\bnot charging any use fees/gi;
/** "No fee" that covers only day use, a trail or a road says nothing about the night. */
const NON_CAMPING_FREE_STATEMENT =
  /\bno day(?:[ -]use)? fees?|\b(?:no fees?|none|no charge|free) (?:is |are )?(?:required )?(?:for|to) (?:day[ -]use|driving|rid\w+|use the)(?! (?:or|and) camping)|^day[ -]use(?! and)[^.]*\b(?:no charge|no fees?|free)/gi;
const UNRELATED_FEE_SENTENCE = anyOf(
  /\bcommercial\b/,
  /for fee and permit information/,
  /donation/,
  /hunting licenses/,
  /fees are involved in traveling/,
  /map for fee/,
);
const CHARGE_WORD =
  /\b(?:fees?|pass(?:es)?|pay(?:ment)?|paid|rates?|pric(?:e|es|ing)|charge[ds]?|refunds?|discounts?|sno-park)\b/i;
const SEASONAL_CONDITION =
  /\b(?:after|until|when(?! using)|during|off[ -]season|winter|(?:jan|feb|mar|apr|jun|jul|aug|sep|oct|nov|dec)(?:[a-z]*\.?) \d)/i;

/** Classifies a fee field. Any mention of payment that a statement of being free does not explain counts as a charge. */
export function classifyFeeText(feeText: string): 'free' | 'charged' | undefined {
  if (PRICE.test(feeText)) return 'charged';
  const statements = splitSentences(feeText).map((sentence) =>
    sentence.replace(NON_CAMPING_FREE_STATEMENT, ''),
  );
  const relevantText = statements.filter((sentence) => !UNRELATED_FEE_SENTENCE.test(sentence)).join('. ');
  if (CHARGE_WORD.test(relevantText.replace(FREE_STATEMENT, '').replace(/\bpass not required/i, '')))
    return 'charged';
  const isFree =
    BARE_FREE.test(feeText) || statements.some((sentence) => sentence.search(FREE_STATEMENT) >= 0);
  if (!isFree) return undefined;
  return SEASONAL_CONDITION.test(relevantText) ? 'charged' : 'free';
}

const PROSE_CHARGE = anyOf(
  /\b(?:adventure|forest|recreation|discover|boater|parking|annual|day) pass(?:es)?\b.{0,40}\b(?:required|needed)/,
  /\brequires? an? [\w ]{0,25} pass\b/,
  /\bfee (?:season|site|campground|station|tube|envelope)/,
  /\bfees? (?:(?:is|are|will be) )?(?:now |still )?(?:charged|collected|required|appl(?:y|ies)|payable)/,
  /\b(?:a|nightly|camping|overnight|user|entrance|entry) fees?\b/,
  /\bwith fees\b/,
  /\bpay (?:station|site|campground)/,
  /\bself[ -]pay/,
);
const PROSE_CHARGE_EXCEPTION = anyOf(
  /\b(?:no|non|not|without|free)\b.{0,35}\b(?:fees?|pass)\b/,
  /\bfee[ -]free/,
  /\b(?:fines?|penalty|punish\w+|firewood|donations?|commercial|fishing regulations|licen[cs]es?|ferry|located nearby)\b/,
);
const PROSE_FREE = anyOf(
  /^no fees?$/,
  /\b(?:this is an?|this|is an?) (?:\w+,? )?non?[ -]fee\b/,
  /\bfee[ -]free (?:campground|campsite|site)/,
  /\bthere (?:is|are) no (?:camping |use )?(?:fees?|charge) (?:to camp|for camping|to use this|for this|at this)/,
  /\bno fees? for (?:camping|staying)/,
  /\bcamping is free\b/,
  /\bthere are no fees(?:$| with \d)/,
  /\bno fees are charged$/,
  /\b(?:site|campground) has no fee\b/,
  /\bfree-use\b.{0,20}\bcampground/,
  /^no fee (?:\w+ )?campsites$/,
);

/** Classifies descriptive text, in which only an unambiguous sentence about the site's own fee counts. */
export function classifyFeeProse(prose: string): 'free' | 'charged' | undefined {
  if ([PRICE, PROSE_CHARGE].some((pattern) => hasSentence(prose, pattern, PROSE_CHARGE_EXCEPTION)))
    return 'charged';
  return hasSentence(prose, PROSE_FREE, SEASONAL_CONDITION) ? 'free' : undefined;
}
