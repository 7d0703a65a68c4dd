import {
  MAX_REPEAT_INTERVAL,
  type Priority,
  type RepeatFrequency,
  type RepeatPattern,
} from '@/shared/types/task';
import type { LocalDate, LocalTime } from '@/shared/types/time';
import { createLocalTime } from '@/shared/utils/dates';

import { parseDatePhrase, parseWeekdayName } from './date-phrases';

export type TokenValue =
  | { kind: 'date'; date: LocalDate }
  | { kind: 'time'; time: LocalTime }
  | { kind: 'priority'; priority: Priority }
  | { kind: 'repeat'; pattern: RepeatPattern; weekday: number | null }
  | { kind: 'project'; name: string }
  | { kind: 'label'; name: string };

const PRIORITY_BY_PHRASE = new Map<string, Priority>([
  ['!high', 'high'],
  ['!1', 'high'],
  ['!medium', 'medium'],
  ['!med', 'medium'],
  ['!2', 'medium'],
  ['!low', 'low'],
  ['!3', 'low'],
]);

const FREQUENCY_BY_UNIT = new Map<string, RepeatFrequency>([
  ['day', 'daily'],
  ['weekday', 'weekdays'],
  ['week', 'weekly'],
  ['month', 'monthly'],
  ['year', 'yearly'],
]);

/** Returns the meaning of the whole of `text`, without regard to the words around it. */
export function parsePhrase(text: string, today: LocalDate): TokenValue | null {
  const phrase = text.toLowerCase();

  const date = parseDatePhrase(phrase, today);
  if (date) return { kind: 'date', date };

  const time = parseTimePhrase(phrase);
  if (time) return { kind: 'time', time };

  const priority = PRIORITY_BY_PHRASE.get(phrase);
  if (priority) return { kind: 'priority', priority };

  return parseRepeatPhrase(phrase) ?? parseNamePhrase(text);
}

function parseTimePhrase(phrase: string): LocalTime | null {
  const [, hourText, minuteText, meridiem] =
    /^(\d{1,2})(?::([0-5]\d))?(?: ?(am|pm))?$/.exec(phrase) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);

  if (meridiem && hour >= 1 && hour <= 12) {
    return createLocalTime((hour % 12) + (meridiem === 'pm' ? 12 : 0), minute);
  }
  return !meridiem && minuteText && hour <= 23 ? createLocalTime(hour, minute) : null;
}

function parseRepeatPhrase(phrase: string): TokenValue | null {
  const [, amount, unit] = /^every (?:(\d+) )?([a-z]+)$/.exec(phrase) ?? [];
  if (!unit) return null;

  const weekday = amount ? null : parseWeekdayName(unit);
  if (weekday !== null)
    return { kind: 'repeat', pattern: { freq: 'weekly', interval: 1 }, weekday };

  const freq = FREQUENCY_BY_UNIT.get(amount ? unit.replace(/s$/, '') : unit);
  const interval = Number(amount ?? 1);
  const maxInterval = freq === 'weekdays' ? 1 : MAX_REPEAT_INTERVAL;
  if (!freq || interval < 1 || interval > maxInterval) return null;
  return { kind: 'repeat', pattern: { freq, interval }, weekday: null };
}

function parseNamePhrase(text: string): TokenValue | null {
  const [, sigil, name] = /^([#@])([^\s#@]\S*)$/.exec(text) ?? [];
  if (!name || /^\p{P}+$/u.test(name)) return null;
  if (sigil === '@') return { kind: 'label', name };
  return /^\d+$/.test(name) ? null : { kind: 'project', name };
}
