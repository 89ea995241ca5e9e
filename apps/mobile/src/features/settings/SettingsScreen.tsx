import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { getTimeZoneCity } from '../../time/timeZones';
import { useTimeZone } from '../../time/useTimeZone';
import { Header } from '../../ui/Header';
import { LinkRow } from '../../ui/LinkRow';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Section } from '../../ui/Section';
import { ClearRevealedRow } from './ClearRevealedRow';
import { LanguageRow } from './LanguageRow';
import { LeagueToggles } from './LeagueToggles';
import { DAY_MODES, DEVICE_TIME_ZONE, MATCHUP_ORDERS, THEMES } from './settingsStore';
import { SettingTabs } from './SettingTabs';
import { useSetting } from './useSettings';

export function SettingsScreen(): ReactNode {
  const { settings, tvRegions, about } = useMessages();
  const navigation = useNavigation();
  const tvRegion = useSetting('tvRegion');
  const city = getTimeZoneCity(useTimeZone());
  const timeZoneName =
    useSetting('timeZone') === DEVICE_TIME_ZONE ? settings.deviceTimeZone(city) : city;

  return (
    <Screen>
      <Header title={settings.title} />
      <ScreenScrollView hasTabBar>
        <Section title={settings.leagues}>
          <LeagueToggles />
        </Section>
        <SettingTabs
          name="matchupOrder"
          title={settings.matchup}
          values={MATCHUP_ORDERS}
          labels={settings.matchupOrders}
        />
        <SettingTabs
          name="dayMode"
          title={settings.dayGrouping}
          values={DAY_MODES}
          labels={settings.dayModes}
        />
        <SettingTabs name="theme" title={settings.theme} values={THEMES} labels={settings.themes} />
        <Panel>
          <LinkRow
            title={settings.timeZone}
            value={timeZoneName}
            onPress={() => navigation.navigate('TimeZone')}
          />
          <LanguageRow />
          <LinkRow
            title={settings.tvRegion}
            value={tvRegions[tvRegion]}
            onPress={() => navigation.navigate('TvRegion')}
          />
          <ClearRevealedRow />
          <LinkRow title={about.title} onPress={() => navigation.navigate('About')} />
        </Panel>
      </ScreenScrollView>
    </Screen>
  );
}
