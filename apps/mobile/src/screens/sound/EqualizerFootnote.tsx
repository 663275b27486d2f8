import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlayback } from '../../stores/usePlayback';
import { useSettings } from '../../stores/useSettings';
import { spacing } from '../../theme/tokens';

/** Stands out while it explains why the equalizer is not heard. */
export function EqualizerFootnote(): ReactNode {
  const isEnabled = useSettings((settings) => settings.isEqualizerEnabled);
  const isStation = usePlayback((state) => state.currentItem?.itemType === 'station');
  const isBypassed = usePlayback((state) => state.isEqualizerBypassed);
  const isEmphasized = isBypassed || (isEnabled && isStation);
  const message = isBypassed ? 'This song couldn’t be equalized.' : 'Stations are not equalized.';
  useAnnouncement(isEmphasized ? message : undefined);

  return (
    <View style={styles.footnote}>
      {isEmphasized && <Icon icon={Info} size={16} color="accentText" />}
      <Text
        variant="caption"
        color={isEmphasized ? 'textPrimary' : 'textSecondary'}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
