import type { CoveredGame } from '@freshice/api-contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Panel, panelStyles } from '../../ui/Panel';
import { RowText } from '../../ui/RowText';
import { Section } from '../../ui/Section';
import { useRegionalBroadcasts } from '../matchup/coveredGame';
import { useSetting } from '../settings/useSettings';

export function WhereToWatch({ game }: { game: CoveredGame }): ReactNode {
  const messages = useMessages();
  const regionName = messages.tvRegions[useSetting('tvRegion')];
  const broadcasts = useRegionalBroadcasts(game);

  return (
    <Section title={`${messages.game.whereToWatch} · ${regionName}`}>
      {broadcasts.length === 0 ? (
        <AppText color="textSecondary">{messages.game.noListings}</AppText>
      ) : (
        <Panel>
          {broadcasts.map(({ name, kind }) => (
            <View key={name} accessible style={panelStyles.row}>
              <Icon name={kind === 'tv' ? 'television' : 'cast'} color="textSecondary" />
              <RowText title={name} />
              <AppText variant="label" color="textSecondary">
                {messages.broadcastKinds[kind]}
              </AppText>
            </View>
          ))}
        </Panel>
      )}
    </Section>
  );
}
