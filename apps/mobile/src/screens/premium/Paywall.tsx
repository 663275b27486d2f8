import Download from 'lucide-react-native/icons/download';
import Radio from 'lucide-react-native/icons/radio';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/ui/IconTile';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { sizes, spacing } from '../../theme/tokens';
import { PaywallHero } from './PaywallHero';
import { PurchaseControls } from './PurchaseControls';

const BENEFITS = [
  {
    icon: Server,
    title: 'Your server, anywhere',
    description: 'Stream from a NAS or any WebDAV server, with no syncing first.',
  },
  {
    icon: Download,
    title: 'Downloads',
    description: 'Keep songs from your server on your phone for offline listening.',
  },
  {
    icon: Radio,
    title: 'Internet radio',
    description: 'Add or import stations, and queue them beside your songs.',
  },
];

export function Paywall(): ReactNode {
  return (
    <Screen title="Premium">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PaywallHero />
        {BENEFITS.map(({ icon, title, description }) => (
          <View key={title} style={styles.benefit}>
            <IconTile icon={icon} size={sizes.touchTarget} isRound />
            <View style={styles.labels}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="secondary" color="textSecondary">
                {description}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
      <PurchaseControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.page,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1, gap: 2 },
});
