import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/ui/Sheet';
import { spacing } from '../../theme/tokens';
import { EqualizerSection } from './EqualizerSection';
import { LevelingSection } from './LevelingSection';
import { SpeedSection } from './SpeedSection';

export function SoundSheet(): ReactNode {
  return (
    <Sheet title="Sound">
      <View style={styles.sections}>
        <EqualizerSection />
        <LevelingSection />
        <SpeedSection />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
