// Hermes has no Intl.PluralRules, and without it i18next silently counts every language as it does English.
import 'intl-pluralrules';
