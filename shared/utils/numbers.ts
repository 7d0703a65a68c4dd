/** Converts typed digits to a number. Any other text gives NaN, which every schema rejects. */
export function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}
