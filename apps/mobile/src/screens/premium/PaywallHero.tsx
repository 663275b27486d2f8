import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppMark } from '../../components/AppMark';
import { Text } from '../../components/ui/Text';
import { useNativeUi } from '../../hooks/useNativeUi';
import { useCore } from '../../stores/useCore';
import { BRAND_GRADIENT } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

/** On a shorter phone the hero is one row, which leaves room for the benefits. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export function PaywallHero(): ReactNode {
  const { LinearGradient } = useNativeUi();
  const isTall = useSafeAreaFrame().height >= MIN_TALL_WINDOW_HEIGHT;
  // Google Play's Family Library does not share in-app purchases.
  const hasFamilySharing = useCore().services.deviceInfo.operatingSystem === 'ios';

  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, !isTall && styles.compactHero]}
    >
      <AppMark size={isTall ? 104 : 56} />
      <View style={styles.labels}>
        <Text
          role="heading"
          variant={isTall ? 'largeTitle' : 'hero'}
          color="buttonText"
          isCentered={isTall}
        >
          Linnet Premium
        </Text>
        <Text variant={isTall ? 'body' : 'secondary'} color="buttonText" isCentered={isTall}>
          Buy it once, keep it for good.{hasFamilySharing && '\nIncludes Family Sharing.'}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.xxl,
  },
  compactHero: { flexDirection: 'row', marginBottom: 0, borderRadius: radius.xl },
  labels: { flexShrink: 1, gap: 2 },
});
