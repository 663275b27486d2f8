import { isCleartextUrl, type WebDavServer } from '@linnet/core/sources';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { openOverlay } from '../../stores/overlayStore';
import { spacing } from '../../theme/tokens';
import { Fingerprint } from './dialogs/Fingerprint';
import { formatServerAddress } from './serverLabels';

const SECURITY_LEVELS = {
  cleartext: {
    icon: LockOpen,
    summary: 'Not encrypted',
    explanation:
      'Other devices on the network can read your password and your music. Use an https address if your server has one.',
  },
  pinned: {
    icon: ShieldCheck,
    summary: 'Encrypted, trusted by you',
    explanation:
      'Linnet connects only while the server presents this certificate, and asks you again if it changes.',
  },
  verified: {
    icon: ShieldCheck,
    summary: 'Encrypted, verified by your phone',
    explanation:
      'Your phone verifies the server’s certificate, so renewing it needs no action here.',
  },
};

function getSecurityLevel({
  baseUrl,
  pinnedFingerprint,
}: WebDavServer): keyof typeof SECURITY_LEVELS {
  if (isCleartextUrl(baseUrl)) return 'cleartext';
  return pinnedFingerprint === null ? 'verified' : 'pinned';
}

interface ConnectionCardProps {
  server: WebDavServer;
}

export function ConnectionCard({ server }: ConnectionCardProps): ReactNode {
  const navigation = useNavigation();
  const security = SECURITY_LEVELS[getSecurityLevel(server)];
  const editServer = (): void => navigation.navigate('ServerForm', { serverId: server.id });

  function openSecuritySheet(): void {
    openOverlay(
      <Sheet title={security.summary}>
        <View style={styles.sheetContent}>
          <Text color="textSecondary">{security.explanation}</Text>
          {server.pinnedFingerprint !== null && (
            <Fingerprint label="SHA-256 fingerprint" fingerprint={server.pinnedFingerprint} />
          )}
        </View>
      </Sheet>,
    );
  }

  return (
    <Card>
      <CardRow
        icon={Globe}
        title="Address"
        subtitle={formatServerAddress(server)}
        onPress={editServer}
      />
      <CardRow
        icon={UserRound}
        title="Account"
        subtitle={server.username || 'None'}
        onPress={editServer}
      />
      <CardRow
        icon={security.icon}
        title="Security"
        subtitle={security.summary}
        onPress={openSecuritySheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sheetContent: { gap: spacing.lg, paddingHorizontal: spacing.page },
});
