// The app ships in English, so `t` is a plain function and also works outside React.
import { createInstance, type ParseKeys } from 'i18next';

import account from './en/account.json';
import alerts from './en/alerts.json';
import bake from './en/bake.json';
import bulk from './en/bulk.json';
import calculators from './en/calculators.json';
import common from './en/common.json';
import editor from './en/editor.json';
import format from './en/format.json';
import learn from './en/learn.json';
import paste from './en/paste.json';
import planner from './en/planner.json';
import production from './en/production.json';
import recipes from './en/recipes.json';
import settings from './en/settings.json';
import share from './en/share.json';
import starter from './en/starter.json';
import timers from './en/timers.json';

const translation = {
  account,
  alerts,
  bake,
  bulk,
  calculators,
  common,
  editor,
  format,
  learn,
  paste,
  planner,
  production,
  recipes,
  settings,
  share,
  starter,
  timers,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export type MessageKey = ParseKeys;

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
