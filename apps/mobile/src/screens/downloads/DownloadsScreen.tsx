import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { DownloadList } from './DownloadList';
import { StorageSummary } from './StorageSummary';
import { useDownloadSections } from './useDownloadSections';

function NoDownloadsState(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <StorageSummary />
      <EmptyState
        isInline
        icon={Download}
        title="No downloads yet"
        message="Keep music from your server on this phone to play it offline."
      >
        <Button label="Open servers" onPress={() => navigation.navigate('Servers')} />
      </EmptyState>
    </ScrollContent>
  );
}

export function DownloadsScreen(): ReactNode {
  const { query, loadMore } = useDownloadSections();
  return (
    <Screen title="Downloads">
      <QueryView query={query}>
        {(downloads) =>
          Object.values(downloads).every((rows) => rows.length === 0) ? (
            <NoDownloadsState />
          ) : (
            <DownloadList downloads={downloads} onLoadMore={loadMore} />
          )
        }
      </QueryView>
    </Screen>
  );
}
