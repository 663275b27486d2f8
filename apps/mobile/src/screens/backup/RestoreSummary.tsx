import type { AwaitedSource, AwaitedSourceSummary } from '@linnet/core/backup';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { AwaitedSourceCard } from './AwaitedSourceCard';
import { BackupBanner } from './BackupBanner';
import { BackupBody } from './BackupBody';

interface RestoreSummaryProps {
  restoredSources: AwaitedSource[];
}

/** A card leaves the list as soon as its source is connected. */
export function RestoreSummary({ restoredSources }: RestoreSummaryProps): ReactNode {
  const { backup, servers } = useCore();
  const navigation = useNavigation();
  const serverStatuses = useStore(servers.store).servers.map(({ status }) => status);
  const query = useCoreQuery({
    key: ['awaitedSources', restoredSources, serverStatuses],
    topics: ['tracks'],
    load: () => backup.listAwaitedSources(restoredSources),
  });
  const doneProps = {
    label: 'Done',
    variant: 'filled',
    onPress: () => navigation.goBack(),
  } as const;

  function renderSources(sources: AwaitedSourceSummary[]): ReactNode {
    if (sources.length === 0) {
      return (
        <EmptyState
          icon={Check}
          title="Backup restored"
          message="Everything is back where you left it."
        >
          <Button {...doneProps} />
        </EmptyState>
      );
    }
    return (
      <BackupBody footer={<Button {...doneProps} size="large" />}>
        <BackupBanner
          icon={Check}
          title="Backup restored"
          message="Now connect your music. Playlists, favorites and plays attach as each song is found."
        />
        {sources.map((source) => (
          <AwaitedSourceCard key={source.id} source={source} />
        ))}
      </BackupBody>
    );
  }

  return <QueryView query={query}>{renderSources}</QueryView>;
}
