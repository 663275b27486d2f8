import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { Icon } from '../../components/ui/Icon';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { useNativeUi } from '../../hooks/useNativeUi';
import { BRAND_GRADIENT } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

interface PremiumCardProps {
  onPress: () => void;
}

export function PremiumCard({ onPress }: PremiumCardProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  return (
    <ScalePressable onPress={onPress} style={styles.card}>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.content}
      >
        <AppMark size={56} />
        <View style={styles.labels}>
          <Text variant="title" color="buttonText">
            Linnet Premium
          </Text>
          <Text variant="secondary" color="buttonText">
            Your whole collection, anywhere. Pay once, no subscription.
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="buttonText" />
      </LinearGradient>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.page,
  },
  labels: { flex: 1, gap: 2 },
});
