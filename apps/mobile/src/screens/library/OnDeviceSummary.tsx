import { countListedTracks, type TrackTotals } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { formatCount, formatInteger } from '../../messages/formatValues';
import { useLocationFilterStore } from '../../stores/useLibraryTab';
import { ListSummary } from './ListSummary';

/** Says that the On this phone filter hides some tracks of a collection. */
export function OnDeviceSummary({ totals }: { totals: TrackTotals }): ReactNode {
  const filter = useLocationFilterStore();
  const listedCount = countListedTracks(totals, filter.isOnDeviceOnly);
  if (listedCount === totals.trackCount) return null;
  const countLabel = `${formatInteger(listedCount)} of ${formatCount(totals.trackCount, 'song')}`;
  return <ListSummary countLabel={countLabel} filter={filter} />;
}
