import { z } from 'zod';

import { SWATCH_IDS } from '@/shared/types/settings';
import { MAX_NAME_LENGTH } from '@/shared/types/workspace';
import { formatInteger } from '@/shared/utils/format';

/** Messages for the user, by field name. */
export type FieldErrors = Partial<Record<string, string>>;

/** A rejected input or action. Nothing was written. */
export class ValidationError extends Error {
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(`validation failed for ${Object.keys(fieldErrors).join(', ')}`);
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}

/** Returns the parsed `input`, or throws a ValidationError with each field's first issue. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? 'value')] ??= issue.message;
  }
  throw new ValidationError(fieldErrors);
}

// expo-sqlite on iOS truncates bound text at a NUL character.
function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

function getLengthMessage(noun: string, maxLength: number): string {
  return `Keep the ${noun} to ${formatInteger(maxLength)} characters or fewer.`;
}

/** Multi-line text that may be empty. `noun` names the field in messages. */
export function createTextSchema(noun: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeNulCharacters)
    .max(maxLength, getLengthMessage(noun, maxLength));
}

/** One required, trimmed line. `noun` names the field in messages. */
export function createLineSchema(noun: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => removeNulCharacters(text).replace(/[\r\n]+/g, ' '))
    .trim()
    .min(1, `Enter a ${noun}.`)
    .max(maxLength, getLengthMessage(noun, maxLength));
}

export const localDateSchema = z.iso.date('Choose a date that exists.');

export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time that exists.' });

/** The fields that workspaces, projects and labels share. */
export const nameAndColorSchema = z.object({
  name: createLineSchema('name', MAX_NAME_LENGTH),
  color: z.enum(SWATCH_IDS),
});

export type NameAndColor = z.infer<typeof nameAndColorSchema>;
