import type { CoveredGame } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { usePanelStyle } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';
import { Jersey } from '../matchup/Jersey';
import type { Matchup } from '../matchup/matchup';

export function TeamCardLinks({
  game,
  matchup,
}: {
  game: CoveredGame;
  matchup: Matchup;
}): ReactNode {
  const messages = useMessages();
  const navigation = useNavigation();
  const panelStyle = usePanelStyle();

  return (
    <Section title={messages.game.standings}>
      <View style={styles.row}>
        {[matchup.first, matchup.second].map((team) => (
          <Touchable
            key={team.id}
            aria-label={team.name}
            accessibilityHint={messages.game.standings}
            onPress={() => navigation.navigate('TeamCard', { team, gameDay: game.gameDay })}
            style={[panelStyle, styles.link]}
          >
            <Jersey team={team} width={34} />
            <AppText variant="rowTitle" style={styles.name}>
              {team.shortName}
            </AppText>
            <Icon name="chevron-right" color="textSecondary" size={18} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: {
    flexGrow: 1,
    flexBasis: 160,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  name: { flex: 1, marginLeft: spacing.sm, fontSize: 14 },
});
