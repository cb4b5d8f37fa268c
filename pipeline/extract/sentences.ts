import { getUnanimousValue } from '../collections';

const SENTENCE_BOUNDARY =
  /(?<!\b(?:Mt|Rd|Hwy|No|St|ft|approx|[Mm]ax|[A-Z]))[.!?;](?:\s+|$)|\n+|\s[*\u2022]\s/;
const NEGATION = /\b(?:no|not|non(?![ -](?:motor|fee|reserv))|none|without|nor|never|lacks?)\b|n't\b/i;
/** The feature directly follows "no", or ends a list that "no" introduces. */
const NEGATING_PREFIX =
  /(?:\b(?:no|without|not (?:have|offer|provide)(?: any)?) (?:(?:public|other|developed|designated|established|formal|vault|pit|flush|picnic|metal|permanent|running|potable|drinking) )*|\bno (?:(?!but |has |are |is )[\w/-]+,? ){1,8}n?or (?:\w+ )?|\bnon-? ?)$/i;
const NEGATING_SUFFIX =
  /^(?: \w+)?:? (?:(?:is|are|has been|have been|was|were) )?(?:currently |now )?(?:not (?:currently )?(?:available|provided|allowed|permitted|on.site)|no longer|unavailable|removed|prohibited|none\b|no$)/i;
/** The sentence concerns another place, a condition, or what visitors should bring. */
const OFF_SITE_OR_CONDITIONAL =
  /\b(?:nearby|nearest|closest|miles?|km|kilomet\w+|away|(?:up|down) the road|bring|carry|if|when|during|off.season|winter|will|outside|except|closed|town of|visitor center|ranger station)\b/i;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY).filter((sentence) => sentence.trim() !== '');
}

export function hasSentence(text: string, pattern: RegExp, exception?: RegExp): boolean {
  return splitSentences(text).some((sentence) => pattern.test(sentence) && !exception?.test(sentence));
}

/** True when `pattern` matches with no negation before it in the same sentence. */
export function hasAffirmation(text: string, pattern: RegExp): boolean {
  return splitSentences(text).some((sentence) => {
    const match = pattern.exec(sentence);
    return match !== null && !NEGATION.test(sentence.slice(0, match.index));
  });
}

function detectInSentence(sentence: string, pattern: RegExp): boolean | undefined {
  const match = pattern.exec(sentence);
  if (!match) return undefined;
  const prefix = sentence.slice(0, match.index);
  const suffix = sentence.slice(match.index + match[0].length);
  const isQualified = OFF_SITE_OR_CONDITIONAL.test(sentence);
  if (NEGATING_PREFIX.test(prefix) || NEGATING_SUFFIX.test(suffix)) {
    return /\b(?:if|when|during|after|off.season|winter|outside|except)\b/i.test(sentence)
      ? undefined
      : false;
  }
  return isQualified || NEGATION.test(prefix) || /^(?:(?!\bbut\b)[^,]){0,25}\b(?:not|no)\b/i.test(suffix)
    ? undefined
    : true;
}

/** Returns whether `text` says that the site has the feature, or undefined when it is silent, unclear or inconsistent. */
export function detectFeature(text: string, pattern: RegExp): boolean | undefined {
  return getUnanimousValue(splitSentences(text).map((sentence) => detectInSentence(sentence, pattern)));
}
