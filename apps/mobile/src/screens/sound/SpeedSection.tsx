import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/tokens';
import { SpeedStepper } from '../player/speed/SpeedStepper';

export function SpeedSection(): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong">
        Speed
      </Text>
      <SpeedStepper settingKey="musicSpeed" />
      <SpeedStepper settingKey="audiobookSpeed" />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.page },
});
