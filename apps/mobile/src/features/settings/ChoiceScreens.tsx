import { TV_REGIONS } from '@freshice/api-contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { BackButton, Header } from '../../ui/Header';
import { Panel } from '../../ui/Panel';
import { RadioRow } from '../../ui/RadioRow';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import type { Settings } from './settingsStore';
import { useSetting, useUpdateSettings } from './useSettings';

export function LanguageScreen(): ReactNode {
  const { settings } = useMessages();
  const options = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].nativeName }));
  return (
    <ChoiceScreen
      name="language"
      title={settings.language}
      hint={settings.languageHint}
      options={options}
    />
  );
}

export function TvRegionScreen(): ReactNode {
  const { settings, tvRegions } = useMessages();
  const options = TV_REGIONS.map((value) => ({ value, label: tvRegions[value] }));
  return (
    <ChoiceScreen
      name="tvRegion"
      title={settings.tvRegion}
      hint={settings.tvRegionHint}
      options={options}
    />
  );
}

interface Props<Name extends keyof Settings> {
  name: Name;
  title: string;
  hint: string;
  options: { value: Settings[Name]; label: string }[];
}

function ChoiceScreen<Name extends keyof Settings>({
  name,
  title,
  hint,
  options,
}: Props<Name>): ReactNode {
  const navigation = useNavigation();
  const selectedValue = useSetting(name);
  const updateSettings = useUpdateSettings();

  function selectValue(value: Settings[Name]): void {
    updateSettings({ [name]: value });
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title={title} left={<BackButton />} />
      <ScreenScrollView>
        <Panel>
          {options.map(({ value, label }) => (
            <RadioRow
              key={label}
              title={label}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </Panel>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
