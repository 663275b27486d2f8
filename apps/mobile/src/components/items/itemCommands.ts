import type { Core } from '@linnet/core/createCore';
import type { ItemReference } from '@linnet/core/model/ItemReference';
import type { LucideIcon } from 'lucide-react-native';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import { showToast } from '../../stores/toasts';
import { openAddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { describeItems } from './itemLabels';

/** What a row's menu, a collection's menu and the selection bar can each do with their items. */
export interface ItemCommand {
  icon: LucideIcon;
  label: string;
  run: (core: Core, items: readonly ItemReference[]) => void;
}

const PLAY_NEXT: ItemCommand = {
  icon: ListStart,
  label: 'Play next',
  run({ playback }, items) {
    playback.playNext(items);
    showToast(`${describeItems(items)} will play next`);
  },
};

export const ADD_TO_QUEUE: ItemCommand = {
  icon: ListEnd,
  label: 'Add to queue',
  run({ playback }, items) {
    playback.addToQueue(items);
    showToast(`${describeItems(items)} added to the queue`);
  },
};

const ADD_TO_PLAYLIST: ItemCommand = {
  icon: ListPlus,
  label: 'Add to playlist',
  run: (_core, items) => openAddToPlaylistSheet(items),
};

export const ITEM_COMMANDS = [PLAY_NEXT, ADD_TO_QUEUE, ADD_TO_PLAYLIST];
