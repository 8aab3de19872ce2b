/** A catalogue as pairs of a dotted key and its text. */
exports.sentences = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : exports.sentences(value, `${prefix}${key}.`),
  );
