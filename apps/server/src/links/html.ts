import escapeHtml from 'escape-html';

/** Text that is already valid HTML. */
export interface Html {
  markup: string;
}

/** A template tag that escapes every interpolated string. Nested `Html` is inserted unchanged. */
export function html(literals: TemplateStringsArray, ...values: (string | Html)[]): Html {
  const parts = values.map((value) =>
    typeof value === 'string' ? escapeHtml(value) : value.markup,
  );
  return { markup: String.raw({ raw: literals }, ...parts) };
}
