import { normalizeName } from '@/shared/utils/text';

/** A `#` or `@` word at the end of the text. */
const PARTIAL_TOKEN_PATTERN = /(?<=^|\s)([#@])(\S*)$/;

/** Returns the items whose names could complete the `sigil` word that is being typed. */
export function findCompletions<Item extends { name: string }>(
  text: string,
  sigil: '#' | '@',
  items: Item[],
): Item[] {
  const [, typedSigil, typedName = ''] = PARTIAL_TOKEN_PATTERN.exec(text) ?? [];
  if (typedSigil !== sigil) return [];

  const query = normalizeName(typedName);
  return items.filter(
    ({ name }) => normalizeName(name).includes(query) && normalizeName(name) !== query,
  );
}

/** Replaces the word that is being typed with a token that matches `name`. */
export function applyCompletion(text: string, name: string): string {
  // Matching ignores `-`. The suffix keeps "#2027" a token and the full stop in "#Acme-Inc.".
  const tokenName = name.replace(/\s+/g, '-') + (/^\d+$|[,.]$/.test(name) ? '-' : '');
  return text.replace(PARTIAL_TOKEN_PATTERN, (_, sigil: string) => `${sigil}${tokenName} `);
}
