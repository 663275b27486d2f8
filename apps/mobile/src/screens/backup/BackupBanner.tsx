import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNativeUi } from '../../hooks/useNativeUi';
import { BRAND_GRADIENT } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

interface BackupBannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function BackupBanner({ icon, title, message }: BackupBannerProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  useAnnouncement(title);
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.banner}
    >
      <View style={styles.disc}>
        <Icon icon={icon} size={26} color="buttonText" />
      </View>
      <View style={styles.labels}>
        <Text role="heading" variant="title" color="buttonText">
          {title}
        </Text>
        <Text variant="secondary" color="buttonText">
          {message}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.page,
    borderRadius: radius.xl,
  },
  disc: { padding: 14, borderRadius: radius.pill, backgroundColor: 'rgba(255, 255, 255, 0.16)' },
  labels: { flex: 1, gap: 2 },
});
