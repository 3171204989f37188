import academy from './academy/feature.js';
import accounts from './accounts/feature.js';
import assistant from './assistant/feature.js';
import documents from './documents/feature.js';
import imports from './imports/feature.js';
import links from './links/feature.js';
import mail from './mail/feature.js';
import nextStep from './next-step/feature.js';
import notifications from './notifications/feature.js';
import packs from './packs/feature.js';
import photos from './photos/feature.js';
import portfolio from './portfolio/feature.js';
import reminders from './reminders/feature.js';
import reports from './reports/feature.js';
import requests from './requests/feature.js';
import suppliers from './suppliers/feature.js';
import upkeep from './upkeep/feature.js';

/** Every feature, by its folder's name. `core/hooks.js` says what one may hold. */
export const FEATURES = {
  academy,
  accounts,
  assistant,
  documents,
  imports,
  links,
  mail,
  'next-step': nextStep,
  notifications,
  packs,
  photos,
  portfolio,
  reminders,
  reports,
  requests,
  suppliers,
  upkeep,
};
