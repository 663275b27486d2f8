import type { CollectionStatus, KeepableCollection } from '@linnet/core/transfers';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes, formatCount, formatInteger } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { CardRow } from '../ui/CardRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { useOverlay } from '../ui/useOverlay';
import { requestDownloadRemoval, requestKeep, requestRelease } from './keepActions';
import { useCollectionStatus } from './useCollectionStatus';

interface KeepSheetProps {
  collection: KeepableCollection;
  name: string;
}

function KeepOptions({
  collection,
  status,
}: Pick<KeepSheetProps, 'collection'> & { status: CollectionStatus }): ReactNode {
  const core = useCore();
  const { close } = useOverlay();
  const { isKept, trackCount, downloadedCount, queuedCount, downloadedBytes } = status;
  const remainingCount = trackCount - downloadedCount - queuedCount;

  function removeDownloads(): void {
    close();
    requestDownloadRemoval(core, [collection]);
  }

  return (
    <View style={styles.options}>
      <SwitchRow
        icon={Smartphone}
        title="Keep on this phone"
        subtitle="Adds new songs on Wi-Fi"
        isOn={isKept}
        onChange={(isOn) =>
          isOn ? requestKeep(core, [collection]) : requestRelease(core, collection)
        }
      />
      {isKept && remainingCount > 0 && (
        <CardRow
          icon={Download}
          title="Download the rest"
          subtitle={formatCount(remainingCount, 'song')}
          trailing={false}
          onPress={() => requestKeep(core, [collection])}
        />
      )}
      {downloadedCount > 0 && (
        <CardRow
          icon={Trash}
          tone="error"
          title="Remove downloads"
          trailing={<Text color="textSecondary">{formatBytes(downloadedBytes)}</Text>}
          onPress={removeDownloads}
        />
      )}
    </View>
  );
}

export function KeepSheet({ collection, name }: KeepSheetProps): ReactNode {
  const status = useCollectionStatus(collection);
  const { downloadedCount = 0, trackCount = 0 } = status ?? {};
  const header = (
    <View style={styles.header}>
      <View>
        <Text role="heading" variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" isTabular>
          {`${formatInteger(downloadedCount)} of ${formatCount(trackCount, 'song')} downloaded`}
        </Text>
      </View>
      <ProgressBar label="Downloaded songs" value={downloadedCount} maxValue={trackCount} />
    </View>
  );
  return (
    <Sheet title={name} header={header}>
      {status && <KeepOptions collection={collection} status={status} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  options: { paddingHorizontal: spacing.page - spacing.lg },
});
