import { useSetting } from '../features/settings/useSettings';
import type { Messages } from './en';
import { LANGUAGES } from './languages';

export function useMessages(): Messages {
  return LANGUAGES[useSetting('language')].messages;
}
