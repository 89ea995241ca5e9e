import { sizes, spacing } from '@freshice/design-tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/useMessages';
import { usePalette } from '../theme/ThemeProvider';
import { FixedWidthText } from '../ui/FixedWidthText';
import { ChamferedSurface } from '../ui/ChamferedSurface';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { TabParams } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const messages = useMessages();
  const palette = usePalette();
  const tabs: { name: keyof TabParams; label: string; icon: IconName }[] = [
    { name: 'Games', label: messages.games.title, icon: 'hockey-sticks' },
    { name: 'Settings', label: messages.settings.title, icon: 'tune-variant' },
  ];

  return (
    <LinearGradient
      colors={[palette.backgroundTransparent, palette.background]}
      locations={[0, 0.5]}
      style={[styles.backdrop, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <View role="tablist" style={styles.bar}>
        <ChamferedSurface />
        {tabs.map(({ name, label, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={22} color={color} />
              <FixedWidthText variant="label" color={color} style={styles.label}>
                {label}
              </FixedWidthText>
            </Touchable>
          );
        })}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.maxContentWidth,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
