import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRow } from '../../components/ui/SkeletonRows';
import type { RouteOf } from '../../navigation/routes';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { StationForm } from './StationForm';

function SavedStationForm({ stationId }: { stationId: string }): ReactNode {
  const { radio } = useCore();
  const query = useCoreQuery({
    key: ['station', stationId],
    topics: ['stations'],
    load: () => radio.getStation(stationId),
  });
  // The form copies its initial values, so it must not start from a cached earlier version.
  if (query.isFetching && !query.isFetchedAfterMount) return <SkeletonRow />;
  return <QueryView query={query}>{(station) => <StationForm station={station} />}</QueryView>;
}

export function StationFormScreen(): ReactNode {
  const { stationId } = useRoute<RouteOf<'StationForm'>>().params;
  return stationId === null ? (
    <Screen title="Add station">
      <StationForm station={null} />
    </Screen>
  ) : (
    <Screen title="Edit station">
      <SavedStationForm stationId={stationId} />
    </Screen>
  );
}
