import type { Core } from '@linnet/core';
import type { Mix } from '@linnet/core/home';
import type { PlayableList } from '@linnet/core/items';
import { showErrorToast, showToast } from '../../../stores/toasts';
import { getMixLabels } from './mixLabels';

/** Replaces the queue with `mix`. When the mix is empty, it plays `fallbackList` or says so. */
export function playMix({ home, playback }: Core, mix: Mix, fallbackList?: PlayableList): void {
  function playDrawnMix(mixList: PlayableList): void {
    const list = mixList.itemCount > 0 ? mixList : fallbackList;
    // A mix is already in random order, and shuffling it again would separate movements.
    if (list) playback.playList(list, { isShuffled: false });
    else showToast('None of these songs can play right now', { tone: 'info' });
  }

  home.drawMix(mix, getMixLabels(mix).queueTitle).then(playDrawnMix, showErrorToast);
}
