import { SWATCH_IDS, type SwatchId } from '@/shared/types/settings';
import { toSearchText } from '@/shared/utils/text';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Returns an unused key prefix for a workspace name, or '' if it has under two Latin letters. */
export function suggestPrefix(name: string, usedPrefixes: string[]): string {
  const words =
    toSearchText(name)
      .toUpperCase()
      .replace(/['’]/g, '')
      .match(/[A-Z]+/g) ?? [];
  const letters = words.join('');
  if (letters.length < 2) return '';

  const initials = words.map((word) => word.charAt(0)).join('');
  const abbreviation = letters.length <= 4 ? letters : letters.slice(0, 3);
  const preferredPrefix = words.length > 1 ? initials.slice(0, 4) : abbreviation;
  const candidates = [
    preferredPrefix,
    ...[3, 4, 5, 6].map((length) => letters.slice(0, length)),
    ...ALPHABET.map((letter) => preferredPrefix + letter),
  ];
  return candidates.find((candidate) => !usedPrefixes.includes(candidate)) ?? '';
}

/** Returns the swatch that the fewest of `siblings` use. */
export function suggestSwatch(siblings: { color: SwatchId }[]): SwatchId {
  const countUses = (swatchId: SwatchId): number =>
    siblings.filter((sibling) => sibling.color === swatchId).length;
  return SWATCH_IDS.reduce((leastUsed, swatchId) =>
    countUses(swatchId) < countUses(leastUsed) ? swatchId : leastUsed,
  );
}
