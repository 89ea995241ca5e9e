import type { Team } from '@freshice/api-contract';
import { lightPalette, spacing } from '@freshice/design-tokens';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Jersey } from '../matchup/Jersey';

const LOGO_SIZE = 64;

/** Shows the jersey until the logo has loaded, and keeps it if the logo never does. */
export function TeamLogo({ team }: { team: Team }): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View aria-hidden style={styles.container}>
      {!isLoaded && <Jersey team={team} width={LOGO_SIZE} />}
      {team.logoUrl !== null && (
        <View style={[styles.logoFrame, isLoaded && styles.loadedLogoFrame]}>
          <Image
            source={team.logoUrl}
            contentFit="contain"
            onLoad={() => setIsLoaded(true)}
            style={styles.logo}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: LOGO_SIZE, height: LOGO_SIZE, justifyContent: 'center' },
  logoFrame: { position: 'absolute', inset: 0, padding: spacing.xs, opacity: 0 },
  // The feeds' logos are drawn for a light background.
  loadedLogoFrame: { opacity: 1, backgroundColor: lightPalette.surface },
  logo: { flex: 1 },
});
