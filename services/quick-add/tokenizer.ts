import type { LocalDate } from '@/shared/types/time';

import { parseWeekdayName } from './date-phrases';
import { parsePhrase, type TokenValue } from './phrases';

export type Token = TokenValue & {
  /** Lower-case, without a preposition or trailing punctuation. */
  phrase: string;
  /** The index of the token's first word. */
  startIndex: number;
  /** The index after the token's last word. */
  endIndex: number;
};

const MAX_PHRASE_WORD_COUNT = 3;
const ARTICLE_PATTERN = /^(the|a|an)$/i;
const PREPOSITION_PATTERN = /^(at|on|by)$/i;
const MERIDIEM_PATTERN = /^[ap]m[,.]?$/i;
const AMBIGUOUS_DATES = ['1/2', '1/3', '2/3', '1/4', '3/4', '24/7'];

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Returns the tokens in `words`, in order, without phrases that read as ordinary text. */
export function findTokens(words: string[], today: LocalDate): Token[] {
  const tokens: Token[] = [];
  // Right to left, because a candidate's validity depends on the tokens after it.
  for (const candidate of findCandidates(words, today).toReversed()) {
    if (!isOrdinaryText(candidate, words, tokens)) {
      tokens.unshift(includePreposition(candidate, words));
    }
  }
  return tokens;
}

/** Joins the words that belong to none of `tokens`. */
export function removeTokens(words: string[], tokens: Token[]): string {
  return words.filter((_, wordIndex) => !isTokenWord(wordIndex, tokens)).join(' ');
}

function isTokenWord(wordIndex: number, tokens: Token[]): boolean {
  return tokens.some((token) => wordIndex >= token.startIndex && wordIndex < token.endIndex);
}

function findCandidates(words: string[], today: LocalDate): Token[] {
  const candidates: Token[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const candidate = matchLongestPhrase(words, wordIndex, today);
    if (candidate) candidates.push(candidate);
    wordIndex = candidate?.endIndex ?? wordIndex + 1;
  }
  return candidates;
}

function matchLongestPhrase(words: string[], startIndex: number, today: LocalDate): Token | null {
  const maxEndIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const phrase = words.slice(startIndex, endIndex).join(' ').replace(/[,.]$/, '');
    // In "Jan 7 pm" the number belongs to the time.
    const splitsTime = / \d+$/.test(phrase) && MERIDIEM_PATTERN.test(words[endIndex] ?? '');
    const value = splitsTime ? null : parsePhrase(phrase, today);
    if (value) return { ...value, phrase: phrase.toLowerCase(), startIndex, endIndex };
  }
  return null;
}

function isOrdinaryText(candidate: Token, words: string[], laterTokens: Token[]): boolean {
  const isOrdinaryWord = (wordIndex: number): boolean =>
    wordIndex < words.length && !isTokenWord(wordIndex, laterTokens);
  const followsArticle = ARTICLE_PATTERN.test(words[candidate.startIndex - 1] ?? '');
  const lastWord = candidate.phrase.split(' ').at(-1) ?? '';

  // "sun cream" and "the SAT".
  if (lastWord.length === 3 && parseWeekdayName(lastWord) !== null) {
    return (
      followsArticle ||
      words.some((_, index) => index >= candidate.endIndex && isOrdinaryWord(index))
    );
  }
  // "the 9/11 report" and "1/2 kg".
  const isAmbiguous =
    (isDateOrTime(candidate) && followsArticle) || AMBIGUOUS_DATES.includes(candidate.phrase);
  return isAmbiguous && isOrdinaryWord(candidate.endIndex);
}

/** Extends a date or time over a preceding "at", "on", "by", "due" or "due by". */
function includePreposition(token: Token, words: string[]): Token {
  if (!isDateOrTime(token)) return token;
  let { startIndex } = token;
  if (PREPOSITION_PATTERN.test(words[startIndex - 1] ?? '')) startIndex -= 1;
  if (words[startIndex - 1]?.toLowerCase() === 'due') startIndex -= 1;
  return { ...token, startIndex };
}

function isDateOrTime({ kind }: Token): boolean {
  return kind === 'date' || kind === 'time';
}
