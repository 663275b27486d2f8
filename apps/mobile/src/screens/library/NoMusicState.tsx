import Disc3 from 'lucide-react-native/icons/disc-3';
import FileMusic from 'lucide-react-native/icons/file-music';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppMark';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/ui/Button';
import { EmptyState, IllustratedState } from '../../components/ui/EmptyState';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { openScreen } from '../../navigation/openScreen';
import { pickFileImport, pickFolderImport } from '../../stores/importStore';
import { useCore } from '../../stores/useCore';
import { useIsScanning, useIsScanningRoot } from '../../stores/useIsScanning';
import { ICON_CORNER_RATIO } from '../../theme/appMark';
import { radius, shadows, spacing } from '../../theme/tokens';
import { startRestore } from '../backup/pickBackup';
import { startImport } from '../import/openImportSheet';

const APP_ICON_SIZE = 108;

/** The app icon in front of two covers. */
function CoverFan(): ReactNode {
  const coverProps = { artworkPath: null, size: 88, borderRadius: radius.xl };
  return (
    <View style={styles.fan}>
      <View style={styles.leftCover}>
        <Artwork {...coverProps} name="Albums" placeholderIcon={Disc3} />
      </View>
      <View style={styles.appIcon}>
        <AppIcon size={APP_ICON_SIZE} />
      </View>
      <View style={styles.rightCover}>
        <Artwork {...coverProps} name="Songs" />
      </View>
    </View>
  );
}

/** A slow server can take a while to deliver the first tags, but Folders lists its files at once. */
function FirstScanState(): ReactNode {
  return (
    <EmptyState
      icon={FolderSearch}
      title="Scanning your music"
      message="Songs appear here as they are read. You can already play them from Folders."
    >
      <Button label="Browse folders" variant="filled" onPress={() => openScreen('Folders')} />
    </EmptyState>
  );
}

export function NoMusicState({ isInline }: { isInline?: boolean }): ReactNode {
  const core = useCore();
  const isScanning = useIsScanning();
  const isFirstScan = useIsScanningRoot((root) => root.lastScanAt === null);
  if (isFirstScan) return <FirstScanState />;
  if (isScanning) return <SkeletonRows />;

  return (
    <IllustratedState
      isInline={isInline}
      illustration={<CoverFan />}
      title="No music yet"
      message="Bring the music you own. It stays on your phone and plays offline."
    >
      <Button
        label="Import files"
        icon={FileMusic}
        variant="filled"
        onPress={() => startImport(core, pickFileImport)}
      />
      <Button
        label="Add folder"
        icon={FolderPlus}
        onPress={() => startImport(core, pickFolderImport)}
      />
      <View>
        <Button label="Connect a server" variant="text" onPress={() => openScreen('Servers')} />
        <Button label="Restore a backup" variant="text" onPress={() => startRestore(core)} />
      </View>
    </IllustratedState>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: spacing.sm },
  leftCover: { marginRight: -spacing.lg, transform: [{ rotate: '-10deg' }] },
  rightCover: { marginLeft: -spacing.lg, transform: [{ rotate: '10deg' }] },
  appIcon: { zIndex: 1, borderRadius: APP_ICON_SIZE * ICON_CORNER_RATIO, boxShadow: shadows.cover },
});
