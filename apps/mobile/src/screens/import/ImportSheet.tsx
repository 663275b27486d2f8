import FileMusic from 'lucide-react-native/icons/file-music';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScanProgressView } from '../../components/ScanProgressView';
import { ScanSummary } from '../../components/ScanSummary';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { Sheet } from '../../components/ui/Sheet';
import { useOverlay } from '../../components/ui/useOverlay';
import { openScreen } from '../../navigation/openScreen';
import { pickFileImport, pickFolderImport, useImportStore } from '../../stores/importStore';
import { useSettings } from '../../stores/useSettings';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { PremiumLock } from '../premium/PremiumLock';

const TITLES = { choosing: 'Add music', running: 'Adding music', finished: 'Import summary' };

interface ImportSheetProps {
  onPick: (pickImport: typeof pickFileImport) => void;
}

export function ImportSheet({ onPick }: ImportSheetProps): ReactNode {
  const state = useImportStore();
  const { close } = useOverlay();
  const styles = useStyles();
  const isPremium = useSettings((settings) => settings.premium);

  return (
    <Sheet title={TITLES[state.step]}>
      <View style={styles.content}>
        {state.step === 'choosing' && (
          <>
            <Card style={styles.choice}>
              <CardRow
                icon={FileMusic}
                title="Import files"
                subtitle="Copy songs or playlists into Linnet"
                onPress={() => onPick(pickFileImport)}
              />
            </Card>
            <Card style={styles.choice}>
              <CardRow
                icon={FolderPlus}
                title="Add folder"
                subtitle="Play music where it is"
                onPress={() => onPick(pickFolderImport)}
              />
            </Card>
            <Card style={styles.choice}>
              <CardRow
                icon={Server}
                title="Connect a server"
                subtitle="Stream from your NAS"
                trailing={isPremium ? undefined : <PremiumLock />}
                onPress={() => openScreen('Servers')}
              />
            </Card>
          </>
        )}
        {state.step === 'running' && (
          <ScanProgressView progress={state.progress} onCancel={state.cancelImport} />
        )}
        {state.step === 'finished' && (
          <>
            <ScanSummary result={state.result} />
            <Button label="Done" variant="filled" onPress={close} />
          </>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  choice: { borderWidth: 1, borderColor: palette.outline },
}));
