import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { useCore } from '../../stores/useCore';
import { useIsScanning } from '../../stores/useIsScanning';
import { usePalette } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { openImportSheet } from '../import/openImportSheet';

/** The buttons beside the large title of each library tab. */
export function LibraryActions(): ReactNode {
  const core = useCore();
  const navigation = useNavigation();
  const palette = usePalette();
  const isScanning = useIsScanning();
  return (
    <>
      {isScanning && (
        <ActivityIndicator
          aria-label="Scanning your music"
          color={palette.textTertiary}
          style={styles.spinner}
        />
      )}
      <IconButton icon={Heart} label="Favorites" onPress={() => navigation.navigate('Favorites')} />
      <IconButton
        icon={RotateCcwClock}
        label="Recently played"
        onPress={() => navigation.navigate('RecentlyPlayed')}
      />
      <IconButton icon={Plus} size={24} label="Add music" onPress={() => openImportSheet(core)} />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { marginRight: spacing.sm },
});
