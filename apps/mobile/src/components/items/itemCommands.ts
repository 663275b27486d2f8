import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import type { ItemCommand } from '../../stores/ItemCommand';
import { showErrorToast, showToast } from '../../stores/toasts';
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
  shortLabel: 'Queue',
  run({ playback }, items) {
    playback.addToQueue(items);
    showToast(`${describeItems(items)} added to the queue`);
  },
};

const ADD_TO_PLAYLIST: ItemCommand = {
  icon: ListPlus,
  label: 'Add to playlist',
  shortLabel: 'Playlist',
  run: (_core, items) => openAddToPlaylistSheet(items),
};

export const FAVORITE: ItemCommand = {
  icon: Heart,
  label: 'Favorite',
  run(core, items) {
    core.items.setFavorite(items, true).then(() => showToast('Added to Favorites'), showErrorToast);
  },
};

export const UNFAVORITE: ItemCommand = {
  icon: HeartOff,
  label: 'Remove from Favorites',
  shortLabel: 'Remove',
  run(core, items) {
    const action = {
      label: 'Undo',
      onPress: () => void core.items.setFavorite(items, true).catch(showErrorToast),
    };
    core.items
      .setFavorite(items, false)
      .then(() => showToast('Removed from Favorites', { action }), showErrorToast);
  },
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
