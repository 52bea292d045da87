// Hermes has no Intl.PluralRules, and i18next would pick wrong plurals without a word.
import 'intl-pluralrules';
