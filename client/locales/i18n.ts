import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import alerts from "./en/alerts.json";
import auth from "./en/auth.json";
import builder from "./en/builder.json";
import common from "./en/common.json";
import errors from "./en/errors.json";
import journal from "./en/journal.json";
import library from "./en/library.json";
import messages from "./en/messages.json";
import patients from "./en/patients.json";
import progress from "./en/progress.json";
import reminders from "./en/reminders.json";
import session from "./en/session.json";
import settings from "./en/settings.json";
import sync from "./en/sync.json";
import today from "./en/today.json";

export const ENGLISH_RESOURCES = {
  alerts,
  auth,
  builder,
  common,
  errors,
  journal,
  library,
  messages,
  patients,
  progress,
  reminders,
  session,
  settings,
  sync,
  today,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof ENGLISH_RESOURCES;
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules; the intl-pluralrules import above supplies it.
void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: ENGLISH_RESOURCES },
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Neill.
  interpolation: { escapeValue: false },
});
