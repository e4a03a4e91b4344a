import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = string | number | Html | Html[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value instanceof Html ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value that is not `Html` already. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
