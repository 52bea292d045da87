const REPLACEMENT = '\ufffd';
const SURROGATES_OR_THEIR_REMAINS = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]|^\ufffd{3}|\ufffd{3}$/g;

/**
 * A text that was cut inside an emoji keeps half of it, which SQLite gives back as three characters. That can take
 * the text past its limit, so it becomes one.
 */
export function withMendedText<Fields extends object>(record: Fields): Fields {
  let mended = record;
  for (const name in record) {
    const value = record[name];
    if (typeof value === 'string' && /[\ud800-\udfff\ufffd]/.test(value))
      mended = {
        ...mended,
        [name]: value.replace(SURROGATES_OR_THEIR_REMAINS, (found) => (found.length === 2 ? found : REPLACEMENT)),
      };
  }
  return mended;
}
