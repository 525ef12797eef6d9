import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { areas } from './strings/areas';
import { common, kinds, measures, screens, shell } from './strings/common';
import { credits } from './strings/credits';
import { horizon } from './strings/horizon';
import { landmark } from './strings/landmark';
import { map } from './strings/map';
import { nearby } from './strings/nearby';
import { offline } from './strings/offline';
import { radar } from './strings/radar';
import { saved } from './strings/saved';
import { search } from './strings/search';
import { settings } from './strings/settings';
import { terrain } from './strings/terrain';
import { viewpoint } from './strings/viewpoint';

const translation = {
  areas,
  common,
  credits,
  horizon,
  kinds,
  landmark,
  map,
  measures,
  nearby,
  offline,
  radar,
  saved,
  screens,
  search,
  settings,
  shell,
  terrain,
  viewpoint,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** For code outside components; components use react-i18next's `useTranslation`. */
export const t = i18n.t;
