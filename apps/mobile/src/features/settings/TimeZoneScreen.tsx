import { sizes, spacing } from '@freshice/design-tokens';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../i18n/useMessages';
import type { RootScreenProps } from '../../navigation/types';
import { formatUtcOffset, getTimeZoneCity, isSupportedTimeZone } from '../../time/timeZones';
import { useDeviceTimeZone } from '../../time/useTimeZone';
import { BackButton, Header } from '../../ui/Header';
import { Panel } from '../../ui/Panel';
import { RadioRow } from '../../ui/RadioRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { StatusMessage } from '../../ui/StatusMessage';
import { createTimeZoneSearch, type TimeZoneOption } from './createTimeZoneSearch';
import { DEVICE_TIME_ZONE } from './settingsStore';
import { useSetting, useUpdateSettings } from './useSettings';

export function TimeZoneScreen({ navigation }: RootScreenProps<'TimeZone'>): ReactNode {
  const { settings } = useMessages();
  const insets = useSafeAreaInsets();
  const deviceTimeZone = useDeviceTimeZone();
  const selectedTimeZone = useSetting('timeZone');
  const updateSettings = useUpdateSettings();
  const [searchTimeZones] = useState(createTimeZoneSearch);
  const [query, setQuery] = useState('');

  const matches = searchTimeZones(query);
  const isSelected = ({ timeZone }: TimeZoneOption): boolean => timeZone === selectedTimeZone;
  const options = [
    ...matches.filter(isSelected),
    ...matches.filter((option) => !isSelected(option)),
  ];

  function renderChoice(timeZone: string, title: string, hint: string): ReactElement {
    return (
      <Panel>
        <RadioRow
          title={title}
          hint={hint}
          isSelected={timeZone === selectedTimeZone}
          onPress={() => {
            updateSettings({ timeZone });
            navigation.goBack();
          }}
        />
      </Panel>
    );
  }

  const deviceChoice = renderChoice(
    DEVICE_TIME_ZONE,
    settings.deviceTimeZone(getTimeZoneCity(deviceTimeZone)),
    formatUtcOffset(deviceTimeZone),
  );

  return (
    <Screen>
      <Header title={settings.timeZone} left={<BackButton />} />
      <View style={styles.search}>
        <SearchField label={settings.searchTimeZones} value={query} onChange={setQuery} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <FlatList
          data={options}
          keyExtractor={({ timeZone }) => timeZone}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
          ListHeaderComponent={query.trim() === '' ? deviceChoice : undefined}
          ListEmptyComponent={
            <StatusMessage
              icon="earth"
              title={settings.noTimeZones}
              description={settings.noTimeZonesHint}
            />
          }
          renderItem={({ item: { timeZone, city } }) =>
            isSupportedTimeZone(timeZone)
              ? renderChoice(timeZone, city, `${formatUtcOffset(timeZone)} · ${timeZone}`)
              : null
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: sizes.screenGutter },
  results: { flex: 1 },
  list: { gap: spacing.xs, paddingHorizontal: sizes.screenGutter },
});
