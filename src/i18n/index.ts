import { createInstance } from "i18next";

import { englishText } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishText };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: englishText } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT(null, "translation");
