/** A catalogue as pairs of a dotted key and its text. */
exports.sentences = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : exports.sentences(value, `${prefix}${key}.`),
  );

const escaped = (text) => text.replace(/[$()*+.?[\\\]^|]/g, '\\$&');
const pattern = (sentence) =>
  escaped(sentence)
    .replace(/{{.*?}}/g, '.+')
    .replace(/\s/g, '\\s');
const stem = (key) => key.replace(/_[a-z]+$/, '');

/** Gives a pattern for what an English sentence, or the start of one, is in a language. Other text stays as it is. */
exports.interpreter = (code) => {
  const [english, foreign] = ['en', code].map((name) =>
    exports.sentences(require(`../../src/locales/words/${name}`).words),
  );
  const worded = english.filter(([, text]) => /\w\w/.test(text.replace(/{{.*?}}/g, '')));
  return (said) => {
    const keys = [
      (text) => text === said,
      (text) => new RegExp(`^${pattern(text)}$`).test(said),
      (text) => text.startsWith(`${said} `),
    ]
      .map((matches) => worded.filter(([, text]) => matches(text)).map(([key]) => stem(key)))
      .find((found) => found.length > 0);
    return keys
      ? `(${foreign
          .filter(([key]) => keys.includes(stem(key)))
          .map(([, text]) => pattern(text))
          .join('|')})`
      : escaped(said);
  };
};
