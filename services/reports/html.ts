/** Markup that is safe to insert into a document. */
export interface SafeHtml {
  markup: string;
}

type HtmlValue = string | number | SafeHtml | SafeHtml[] | false;

/** A template tag that escapes every string value. `false` inserts nothing. */
export function createHtml(parts: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: String.raw({ raw: parts }, ...values.map(toMarkup)) };
}

function toMarkup(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
