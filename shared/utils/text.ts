/** Lower-cases `text` and removes accents. SQLite's LIKE and NOCASE fold only ASCII. */
export function toSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the form in which names are compared: without case, spaces, `-` and `_`. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
}

export function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item | undefined {
  return items.find((item) => normalizeName(item.name) === normalizeName(name));
}
