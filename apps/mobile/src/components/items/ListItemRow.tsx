import type { PlayableList } from '@linnet/core/items';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useCore } from '../../stores/useCore';
import { ItemRow, type ItemRowProps } from './ItemRow';

interface ListItemRowProps extends Omit<ItemRowProps, 'onPlay' | 'isSelectable'> {
  list: PlayableList;
  index: number;
}

/** A selectable row that plays its item with `list` as the queue. */
export function ListItemRow({ list, index, ...rowProps }: ListItemRowProps): ReactNode {
  const { playback } = useCore();
  function playItem(): void {
    Keyboard.dismiss();
    playback.playListFrom(list, index, rowProps.item);
  }
  return <ItemRow {...rowProps} isSelectable onPlay={playItem} />;
}
