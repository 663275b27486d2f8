import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { formatCount } from '../../messages/formatValues';
import { navigationRef } from '../../navigation/openScreen';
import { endAlbumSelection, useAlbumSelectionStore } from '../../stores/albumSelectionStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useHasRemoteTracks } from '../../stores/useHasRemoteTracks';
import { requestDownloadRemoval, requestKeep } from '../downloads/keepActions';
import { ITEM_COMMANDS } from '../items/itemCommands';
import { SelectionToolbar } from '../items/SelectionToolbar';
import { loadAlbumItems } from './loadAlbumItems';

/** The count and commands of the selected albums. Render it only while one is selected. */
export function AlbumSelectionBar(): ReactNode {
  const core = useCore();
  const albumIds = [...useAlbumSelectionStore().albumIds];
  const collections = albumIds.map((id) => ({ type: 'album', id }) as const);
  const hasRemoteTracks = useHasRemoteTracks();

  useEffect(() => navigationRef.addListener('state', endAlbumSelection), []);

  const itemActions = ITEM_COMMANDS.map(({ run, ...labels }) => ({
    ...labels,
    onPress() {
      loadAlbumItems(core, albumIds)
        .then((items) => run(core, items))
        .catch(showErrorToast);
    },
  }));
  const downloadActions = [
    {
      icon: Download,
      label: 'Keep on this phone',
      shortLabel: 'Keep',
      onPress: () => requestKeep(core, collections),
    },
    {
      icon: Trash,
      label: 'Remove downloads',
      shortLabel: 'Free up',
      onPress: () => requestDownloadRemoval(core, collections),
    },
  ];

  return (
    <SelectionToolbar
      countLabel={`${formatCount(albumIds.length, 'album')} selected`}
      commands={[...itemActions, ...(hasRemoteTracks ? downloadActions : [])]}
      onCommand={(action) => {
        endAlbumSelection();
        action.onPress();
      }}
      onDone={endAlbumSelection}
    />
  );
}
