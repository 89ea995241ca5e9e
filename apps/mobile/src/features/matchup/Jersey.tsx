import type { Team } from '@freshice/api-contract';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import bodyImage from '../../../assets/jersey-body.png';
import stripesImage from '../../../assets/jersey-stripes.png';
import trimImage from '../../../assets/jersey-trim.png';
import { getJerseyTextColor } from '../../theme/teamColors';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';

const HEIGHT_RATIO = 0.875;
const FONT_SIZE_RATIO = 0.2;
/** Below this width the abbreviation would be smaller than 11 dp. */
const MIN_LETTERED_WIDTH = 55;

export function Jersey({ team, width }: { team: Team; width: number }): ReactNode {
  const palette = usePalette();
  const fontSize = width * FONT_SIZE_RATIO;

  return (
    <View aria-hidden style={[styles.jersey, { width, height: width * HEIGHT_RATIO }]}>
      <Image
        source={bodyImage}
        tintColor={team.primaryColor}
        fadeDuration={0}
        style={styles.layer}
      />
      <Image
        source={stripesImage}
        tintColor={team.secondaryColor}
        fadeDuration={0}
        style={styles.layer}
      />
      <Image source={trimImage} fadeDuration={0} style={styles.layer} />
      {width >= MIN_LETTERED_WIDTH && (
        <AppText
          variant="value"
          color={getJerseyTextColor(team, palette)}
          allowFontScaling={false}
          style={{ fontSize, marginBottom: fontSize / 2 }}
        >
          {team.abbrev}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  jersey: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
