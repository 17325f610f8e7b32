import escapeHtml from 'escape-html';

export interface Markup {
  markup: string;
}

/** `false` renders nothing. */
type TemplateValue = string | Markup | Markup[] | false;

function serializeValue(value: TemplateValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'string' ? escapeHtml(value) : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return { markup: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}
