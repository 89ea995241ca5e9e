import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LANGUAGES } from '../../i18n/languages';
import { LinkRow } from '../../ui/LinkRow';
import { useSetting } from './useSettings';

export function LanguageRow(): ReactNode {
  const navigation = useNavigation();
  const { messages, nativeName } = LANGUAGES[useSetting('language')];
  return (
    <LinkRow
      title={messages.settings.language}
      value={nativeName}
      onPress={() => navigation.navigate('Language')}
    />
  );
}
