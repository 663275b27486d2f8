import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppMark';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { getReviewUrl } from './reviewUrl';

export function AboutScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion, buildNumber, operatingSystem } = useCore().services.deviceInfo;

  function openReviewPage(): void {
    Linking.openURL(getReviewUrl(operatingSystem)).catch(() =>
      showToast('The store couldn’t be opened.', { tone: 'error' }),
    );
  }

  return (
    <Screen title="About">
      <ScrollContent>
        <View style={styles.identity}>
          <AppIcon size={88} />
          <Text variant="hero" style={styles.name}>
            Linnet
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            selectable
          >{`Version ${appVersion} (${buildNumber})`}</Text>
        </View>
        <Card>
          <CardRow
            icon={Star}
            title="Rate Linnet"
            trailing={<Icon icon={ExternalLink} size={16} color="textTertiary" />}
            onPress={openReviewPage}
          />
          <CardRow
            icon={Activity}
            title="Problem log"
            subtitle="Share it when you ask for help"
            onPress={() => navigation.navigate('DiagnosticLog')}
          />
          <CardRow
            icon={ShieldCheck}
            title="Privacy policy"
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
          <CardRow
            icon={ScrollText}
            title="Open-source licenses"
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
        <View>
          <SectionHeader title="Privacy" />
          <Card style={styles.privacy}>
            <Text variant="bodyStrong">No account, no ads, no tracking.</Text>
            <Text color="textSecondary">
              Your library, playlists and listening history stay on this phone, and server passwords
              stay in its keychain.
            </Text>
            <Text color="textSecondary">
              Linnet connects only to the servers and stations that you add, and to the app store to
              confirm a purchase.
            </Text>
          </Card>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
  privacy: { gap: spacing.sm, padding: spacing.lg },
});
