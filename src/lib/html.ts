const ENTITIES = new Map([
  ['&', '&amp;'],
  ['<', '&lt;'],
  ['>', '&gt;'],
  ['"', '&quot;'],
]);

export function escapeHtml(text: string): string {
  return [...text].map((character) => ENTITIES.get(character) ?? character).join('');
}

/** Markup in which all text has been escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | readonly Html[] | false | undefined;

function renderValue(value: HtmlValue): string {
  if (!value) return '';
  if (typeof value === 'string') return escapeHtml(value);
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => `${literal}${renderValue(values[index])}`).join(''),
  };
}
