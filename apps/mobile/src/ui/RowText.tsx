import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { panelStyles } from './Panel';

export function RowText({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <View style={panelStyles.mainCell}>
      <AppText variant="rowTitle">{title}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
