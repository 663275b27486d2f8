import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import storeListing from '../../../storeListing.json';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../stores/toasts';
import { spacing } from '../../theme/tokens';
import { PRIVACY_POLICY } from './privacyPolicy';

function openWebPage(url: string): void {
  Linking.openURL(url).catch(() => showToast('The page couldn’t be opened.', { tone: 'error' }));
}

export function PrivacyPolicyScreen(): ReactNode {
  const url = storeListing.privacyPolicyUrl as string | null;
  return (
    <Screen title="Privacy policy">
      <ScrollContent>
        {PRIVACY_POLICY.map(({ title, paragraphs }) => (
          <View key={title}>
            <SectionHeader title={title} />
            <Card style={styles.section}>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} selectable>
                  {paragraph}
                </Text>
              ))}
            </Card>
          </View>
        ))}
        {url !== null && <Button label="View on the web" onPress={() => openWebPage(url)} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
});
