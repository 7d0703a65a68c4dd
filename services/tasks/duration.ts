const COLON_PATTERN = /^(\d+):([0-5]\d)$/;
const UNIT_PATTERN = /^(?:(\d*[.,]?\d+) ?(?:h|hrs?|hours?))? ?(?:(\d+) ?(?:m|mins?|minutes?)?)?$/;

/** Converts `90`, `1h 30m`, `1:30` or `1.5h` to whole minutes. Returns null for any other text. */
export function parseMinutes(text: string): number | null {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  const match = COLON_PATTERN.exec(normalizedText) ?? UNIT_PATTERN.exec(normalizedText);
  if (!match || normalizedText === '') return null;

  const [, hours = '0', minutes = '0'] = match;
  return Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
}
