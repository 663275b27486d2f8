import Download from 'lucide-react-native/icons/download';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import type { ItemCommand } from '../../stores/ItemCommand';
import { showToast } from '../../stores/toasts';
import { requestDownload } from '../downloads/downloadActions';
import { openAddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { describeItems } from './itemLabels';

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

export const DOWNLOAD: ItemCommand = {
  icon: Download,
  label: 'Download',
  run(core, items) {
    const trackIds = items.filter((item) => item.itemType === 'track').map((item) => item.itemId);
    requestDownload(core, trackIds);
  },
};

export const ITEM_COMMANDS = [PLAY_NEXT, ADD_TO_QUEUE, ADD_TO_PLAYLIST];
