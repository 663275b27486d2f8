import type { PlayableList } from '@linnet/core/items';
import type { Station } from '@linnet/core/radio';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { joinDetails } from '../../components/items/itemLabels';
import { PagedList } from '../../components/lists/PagedList';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { formatCount } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { startSelection, useSelectionSource, useSelectionStore } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import type { PagedRows } from '../../stores/usePagedRows';
import { ListCaption } from './ListCaption';
import { StationRow } from './StationRow';
import { useIsDeletingStations, useStationDeletion } from './useStationDeletion';

interface StationListProps {
  rows: PagedRows<Station>;
  searchText: string;
}

export function StationList({ rows, searchText }: StationListProps): ReactNode {
  const { radio } = useCore();
  const requestDeletion = useStationDeletion();
  const isDeleting = useIsDeletingStations();
  const isSelecting = useSelectionStore((state) => state.selectedItems !== null);
  const list: PlayableList = {
    title: 'Radio',
    itemCount: rows.rowCount,
    loadItems: (range) => radio.listStationReferences(searchText, range),
  };
  const deleteCommand: ItemCommand = {
    icon: Trash,
    label: 'Delete',
    run: (_core, items) =>
      requestDeletion({
        stationIds: items.map((item) => item.itemId),
        description: formatCount(items.length, 'station'),
      }),
  };
  useSelectionSource(list, [deleteCommand], searchText);

  if (rows.rowCount === 0) return <NoSearchResults subject="stations" searchText={searchText} />;
  return (
    <>
      <ListCaption
        text={joinDetails([formatCount(rows.rowCount, 'station'), isDeleting && 'Deleting…'])}
        button={isSelecting ? null : { label: 'Select', onPress: startSelection }}
      />
      <PagedList
        key={searchText}
        rows={rows}
        renderRow={(station, index) => (
          <StationRow key={station.id} station={station} list={list} index={index} />
        )}
      />
    </>
  );
}
