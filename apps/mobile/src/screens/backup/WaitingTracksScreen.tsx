import type { AwaitedSourceSummary } from '@linnet/core/backup';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { formatCount } from '../../messages/formatValues';
import { AwaitedSourceCard } from './AwaitedSourceCard';
import { BackupBanner } from './BackupBanner';
import { countWaitingTracks, useAwaitedSources } from './backupQueries';

function AwaitedSourceList({ sources }: { sources: AwaitedSourceSummary[] }): ReactNode {
  if (sources.length === 0)
    return (
      <EmptyState
        icon={Check}
        title="Nothing is waiting"
        message="No restored song is missing its file."
      />
    );
  return (
    <ScrollContent>
      <BackupBanner
        icon={Hourglass}
        title={`${formatCount(countWaitingTracks(sources), 'song')} not found yet`}
        message="Each keeps its place in your playlists and favorites."
      />
      {sources.map((source) => (
        <AwaitedSourceCard key={source.id} source={source} />
      ))}
    </ScrollContent>
  );
}

export function WaitingTracksScreen(): ReactNode {
  const query = useAwaitedSources();
  return (
    <Screen title="Waiting songs">
      <QueryView query={query}>{(sources) => <AwaitedSourceList sources={sources} />}</QueryView>
    </Screen>
  );
}
