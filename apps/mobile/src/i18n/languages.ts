import type { Locale } from 'date-fns';
import { de as deLocale } from 'date-fns/locale/de';
import { enUS as enLocale } from 'date-fns/locale/en-US';
import { fi as fiLocale } from 'date-fns/locale/fi';
import { fr as frLocale } from 'date-fns/locale/fr';
import { sv as svLocale } from 'date-fns/locale/sv';
import { de } from './de';
import { en, type Messages } from './en';
import { fi } from './fi';
import { fr } from './fr';
import { sv } from './sv';

export const LANGUAGE_CODES = ['en', 'fi', 'de', 'fr', 'sv'] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export const LANGUAGES: Record<
  LanguageCode,
  { nativeName: string; messages: Messages; dateLocale: Locale }
> = {
  en: { nativeName: 'English', messages: en, dateLocale: enLocale },
  fi: { nativeName: 'Suomi', messages: fi, dateLocale: fiLocale },
  de: { nativeName: 'Deutsch', messages: de, dateLocale: deLocale },
  fr: { nativeName: 'Français', messages: fr, dateLocale: frLocale },
  sv: { nativeName: 'Svenska', messages: sv, dateLocale: svLocale },
};
