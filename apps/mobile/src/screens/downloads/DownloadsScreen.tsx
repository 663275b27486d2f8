import { createTrackReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import type { DownloadTotals, ListedDownload } from '@linnet/core/transfers';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useGrowingList } from '../../stores/useGrowingList';
import { spacing } from '../../theme/tokens';
import { DownloadCard } from './DownloadCard';
import { DownloadSectionHeader } from './DownloadSectionHeader';
import { MobileDataCard } from './MobileDataCard';

interface DownloadListProps {
  downloads: ListedDownload[];
  totals: DownloadTotals;
  onEndReached: () => void;
}

function DownloadList({ downloads, totals, onEndReached }: DownloadListProps): ReactNode {
  const core = useCore();
  const paddingBottom = useContentBottomPadding();

  async function playCompletedFrom(trackId: string): Promise<void> {
    const newestFirst = (await core.downloads.listTrackIds(['done'])).reverse();
    core.playback.playListFrom(
      createPlayableList('Downloads', newestFirst.map(createTrackReference)),
      newestFirst.indexOf(trackId),
    );
  }

  return (
    <FlatList
      data={downloads}
      renderItem={({ item, index }) => (
        <>
          <DownloadSectionHeader index={index} totals={totals} />
          <DownloadCard
            download={item}
            onPlay={() => void playCompletedFrom(item.trackId).catch(showErrorToast)}
          />
        </>
      )}
      ListHeaderComponent={<MobileDataCard downloads={downloads} />}
      onEndReached={onEndReached}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

export function DownloadsScreen(): ReactNode {
  const { downloads } = useCore();
  const navigation = useNavigation();
  const { query, loadMore } = useGrowingList({
    key: ['downloads'],
    topics: ['downloads'],
    loadRows: downloads.listDownloads,
    loadTotals: downloads.getTotals,
  });

  return (
    <Screen title="Downloads">
      <QueryView query={query}>
        {({ rows, totals }) =>
          rows.length === 0 ? (
            <EmptyState
              icon={Download}
              title="No downloads yet"
              message="Download songs from your server to play them without a connection."
            >
              <Button
                label="Open servers"
                variant="filled"
                onPress={() => navigation.navigate('Servers')}
              />
            </EmptyState>
          ) : (
            <DownloadList downloads={rows} totals={totals} onEndReached={loadMore} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
});
