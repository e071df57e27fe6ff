// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.json';
import errors from './en/errors.json';
import notifications from './en/notifications.json';
import settings from './en/settings.json';
import tags from './en/tags.json';
import timer from './en/timer.json';

const translation = { common, errors, notifications, settings, tags, timer };

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Native text is not HTML, so interpolated values need no escaping.
  interpolation: { escapeValue: false },
});

export default i18n;
