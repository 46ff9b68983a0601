const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

const serializeValue = (value) => {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/** A template tag that escapes every interpolated value except its own results. */
export const buildHtml = (literals, ...values) =>
  new HtmlFragment(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  );
