import { sizes, spacing } from '@freshice/design-tokens';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

/** A bordered surface with a divider between its children. */
export function Panel({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: palette.divider };
  return (
    <View style={usePanelStyle()}>
      {Children.map(children, (child, index) => (
        <View style={index > 0 && dividerStyle}>{child}</View>
      ))}
    </View>
  );
}

/** The surface and border of a panel, for a control that is a panel by itself. */
export function usePanelStyle(): {
  borderWidth: number;
  borderColor: string;
  backgroundColor: string;
} {
  const palette = usePalette();
  return { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface };
}

export const panelStyles = StyleSheet.create({
  row: {
    minHeight: sizes.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  /** The cell that takes the remaining width of a row. */
  mainCell: { flex: 1 },
});
