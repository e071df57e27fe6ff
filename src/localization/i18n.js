// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.json';
import data from './en/data.json';
import errors from './en/errors.json';
import habits from './en/habits.json';
import insights from './en/insights.json';
import notifications from './en/notifications.json';
import paywall from './en/paywall.json';
import privacy from './en/privacy.json';
import settings from './en/settings.json';
import sound from './en/sound.json';
import stats from './en/stats.json';
import tags from './en/tags.json';
import timer from './en/timer.json';
import widget from './en/widget.json';

const translation = {
  common,
  data,
  errors,
  habits,
  insights,
  notifications,
  paywall,
  privacy,
  settings,
  sound,
  stats,
  tags,
  timer,
  widget,
};

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Native text is not HTML, so interpolated values need no escaping.
  interpolation: { escapeValue: false },
});

export default i18n;
