import { getNextOccurrence } from '@/services/tasks/recurrence';
import type { DueDateTime, Priority, RepeatPattern } from '@/shared/types/task';
import type { LocalDate, LocalTime } from '@/shared/types/time';
import { addDays, getWeekdayOnOrAfter, toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { findByName } from '@/shared/utils/text';

import { findTokens, removeTokens, splitWords, type Token } from './tokenizer';

export interface QuickAddOptions {
  /** Phrases that the user turned back into title text. Each entry dismisses one occurrence. */
  dismissedPhrases?: string[];
  /** A day chosen outside the text. It applies when no date is typed. */
  selectedDate?: LocalDate;
  /** A `#name` for which this returns false stays in the title. By default every name is known. */
  isKnownProject?: (name: string) => boolean;
}

export interface QuickAddResult extends DueDateTime {
  title: string;
  priority: Priority;
  projectName: string | null;
  labelNames: string[];
  repeat: RepeatPattern | null;
  /** The tokens that supplied the values above. */
  tokens: Token[];
}

type TokenOfKind<Kind extends Token['kind']> = Extract<Token, { kind: Kind }>;

export function parseQuickAdd(
  text: string,
  now: Date,
  options: QuickAddOptions = {},
): QuickAddResult {
  const { dismissedPhrases = [], selectedDate, isKnownProject = () => true } = options;
  const words = splitWords(text);
  const candidates = dismissedPhrases.reduce(
    removeFirstOccurrence,
    findTokens(words, toLocalDate(now)),
  );
  const tokens = candidates.filter(
    (token) => token.kind === 'label' || token === findLastToken(candidates, token.kind),
  );
  const labelTokens = tokens.filter((token) => token.kind === 'label');
  const repeatToken = findLastToken(tokens, 'repeat');
  const explicitDate = findLastToken(tokens, 'date')?.date ?? selectedDate;
  const dueTime = findLastToken(tokens, 'time')?.time ?? null;

  return {
    title: removeTokens(
      words,
      tokens.filter((token) => token.kind !== 'project' || isKnownProject(token.name)),
    ),
    dueDate: resolveDueDate(explicitDate, dueTime, repeatToken, now),
    dueTime,
    priority: findLastToken(tokens, 'priority')?.priority ?? 'none',
    projectName: findLastToken(tokens, 'project')?.name ?? null,
    labelNames: labelTokens
      .filter((token) => token === findByName(labelTokens, token.name))
      .map(({ name }) => name),
    repeat: repeatToken?.pattern ?? null,
    tokens,
  };
}

function removeFirstOccurrence(tokens: Token[], phrase: string): Token[] {
  const firstToken = tokens.find((token) => token.phrase === phrase);
  return tokens.filter((token) => token !== firstToken);
}

function findLastToken<Kind extends Token['kind']>(
  tokens: Token[],
  kind: Kind,
): TokenOfKind<Kind> | undefined {
  return tokens.findLast((token): token is TokenOfKind<Kind> => token.kind === kind);
}

function resolveDueDate(
  explicitDate: LocalDate | undefined,
  dueTime: LocalTime | null,
  repeatToken: TokenOfKind<'repeat'> | undefined,
  now: Date,
): LocalDate | null {
  const today = toLocalDate(now);
  const hasTimePassed = dueTime !== null && dueTime <= toLocalTime(now);
  const earliestDate = explicitDate ?? (hasTimePassed ? addDays(today, 1) : today);
  if (!repeatToken) return explicitDate || dueTime ? earliestDate : null;

  const { pattern, weekday } = repeatToken;
  if (weekday !== null) return getWeekdayOnOrAfter(earliestDate, weekday);
  return (
    explicitDate ?? getNextOccurrence({ ...pattern, startDate: today }, addDays(earliestDate, -1))
  );
}
