// Hermes has no Intl.PluralRules, and without it i18next silently counts every language as it does English.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
