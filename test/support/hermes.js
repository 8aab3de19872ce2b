// What Hermes lacks of Intl, so that a library that needs it fails here too.
for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'])
  delete Intl[name];
