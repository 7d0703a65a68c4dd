import { z } from 'zod';

import { ValidationError } from '@/services/validation';

import { findIntegrityProblem } from './backup-integrity';
import {
  BACKUP_FORMAT_VERSION,
  backupSchema,
  RECORD_NOUNS,
  type Backup,
  type CollectionName,
} from './backup-schema';

const MAX_QUOTED_LENGTH = 40;

const FORMAT_DESCRIPTIONS: Record<string, string> = {
  date: 'a real date written as year-month-day',
  time: 'a real time written like 09:30',
  datetime: 'a real date and time written like 2027-01-08T09:30:00Z',
};

/** The fields that every version of the format has. */
const envelopeSchema = z.object({
  version: z.coerce.number().int().min(1),
  exportedAt: z.string(),
  workspaces: z.array(z.unknown()),
});

/** Throws a ValidationError whose `file` message names the first problem. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseJson(bytes);

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) refuseFile('It isn’t a Noonmark backup.');
  if (envelope.data.version > BACKUP_FORMAT_VERSION) {
    refuseFile('It was made by a newer version of Noonmark. Update the app, then try again.');
  }

  const result = backupSchema.safeParse(json, { reportInput: true });
  if (!result.success) refuseFile(result.error.issues.slice(0, 1).map(describeIssue).join());

  const problem = findIntegrityProblem(result.data);
  if (problem !== undefined) refuseFile(problem);
  return result.data;
}

export function refuseFile(cause: string): never {
  throw new ValidationError({ file: cause });
}

function parseJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes).trim();
  if (text === '') refuseFile('It is empty.');
  try {
    return JSON.parse(text);
  } catch {
    refuseFile(
      text.startsWith('{')
        ? 'It is incomplete or damaged. Copy or export it again.'
        : 'It isn’t a JSON file.',
    );
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    refuseFile('It isn’t a text file in UTF-8.');
  }
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const { path, input } = issue;
  const [collectionName, recordIndex, ...fieldPath] = path;
  const record =
    typeof recordIndex === 'number' &&
    `${RECORD_NOUNS[collectionName as CollectionName]} ${recordIndex + 1}`;
  if (record && fieldPath.length === 0) return `Its ${record} is damaged.`;

  const subject = record ? `The ${toWords(fieldPath)} of ${record}` : `The “${toWords(path)}” part`;
  if (input === undefined) return `${subject} is missing.`;
  if (typeof input === 'string' && input.length > MAX_QUOTED_LENGTH)
    return `${subject} is too long.`;
  const expectedForm = issue.code === 'invalid_format' && FORMAT_DESCRIPTIONS[issue.format];
  if (expectedForm) return `${subject}, “${String(input)}”, isn’t ${expectedForm}.`;
  return `${subject} can’t be ${JSON.stringify(input).slice(0, MAX_QUOTED_LENGTH + 2)}.`;
}

/** Converts `['repeat', 'startDate']` to "repeat start date". */
function toWords(path: PropertyKey[]): string {
  return path
    .filter((part) => typeof part === 'string')
    .join(' ')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}
