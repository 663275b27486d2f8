import { isCleartextUrl, type ServerEndpoint, type WebDavServer } from '@linnet/core/sources';
import type { LucideIcon } from 'lucide-react-native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/tokens';
import { Fingerprint } from './dialogs/Fingerprint';
import { getAddressTitle } from './serverLabels';

interface SecurityLevel {
  icon: LucideIcon;
  summary: string;
  explanation: string;
}

const SECURITY_LEVELS = {
  basic: {
    icon: LockOpen,
    summary: 'Not encrypted',
    explanation:
      'Other devices on the network can read your password and your music. Use an https address if your server has one.',
  },
  digest: {
    icon: LockOpen,
    summary: 'Not encrypted',
    explanation:
      'Digest sign-in doesn’t send your password itself, but other devices on the network can read your music. Use an https address if your server has one.',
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

export function getSecurityLevel({
  baseUrl,
  authScheme,
  pinnedFingerprint,
}: ServerEndpoint): SecurityLevel {
  if (isCleartextUrl(baseUrl)) return SECURITY_LEVELS[authScheme];
  return pinnedFingerprint === null ? SECURITY_LEVELS.verified : SECURITY_LEVELS.pinned;
}

interface SecuritySheetProps {
  server: WebDavServer;
}

export function SecuritySheet({ server: { endpoints } }: SecuritySheetProps): ReactNode {
  return (
    <Sheet title="Security">
      <View style={styles.content}>
        {endpoints.map((endpoint, index) => {
          const { summary, explanation } = getSecurityLevel(endpoint);
          return (
            <View key={endpoint.baseUrl} style={styles.endpoint}>
              <View>
                {endpoints.length > 1 && (
                  <Text variant="secondaryStrong" color="accentText">
                    {getAddressTitle(index, endpoints.length)}
                  </Text>
                )}
                <Text variant="bodyStrong">{summary}</Text>
              </View>
              <Text color="textSecondary">{explanation}</Text>
              {endpoint.pinnedFingerprint !== null && (
                <Fingerprint label="SHA-256 fingerprint" fingerprint={endpoint.pinnedFingerprint} />
              )}
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.page },
  endpoint: { gap: spacing.sm },
});
