// Hermes lacks Intl.PluralRules, without which i18next silently picks wrong plural forms.
import 'intl-pluralrules';
