// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateDirection } from '../utils/direction';
import { formatDay } from '../utils/planTime';
import account from './en/account.json';
import chat from './en/chat.json';
import common from './en/common.json';
import data from './en/data.json';
import feed from './en/feed.json';
import media from './en/media.json';
import membership from './en/membership.json';
import moderation from './en/moderation.json';
import people from './en/people.json';
import places from './en/places.json';
import plans from './en/plans.json';
import settings from './en/settings.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: { account, chat, common, data, feed, media, membership, moderation, people, places, plans, settings },
  },
  defaultNS: 'common',
  fallbackNS: 'common',
  // React Native draws text as text, so direction is all that needs escaping.
  interpolation: { escape: isolateDirection },
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) => {
    if (namespace !== 'sentences') console.error(`No string for ${namespace}:${key}`);
  },
});

// `{{day, calendarDay}}` writes out a `YYYY-MM-DD` date.
i18next.services.formatter.add('calendarDay', (date) => formatDay(date, 'UTC'));
