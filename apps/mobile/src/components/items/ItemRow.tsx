import type { LibraryItem } from '@linnet/core/items';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import { getErrorMessage } from '../../messages/getErrorMessage';
import type { SelectableItem } from '../../stores/ItemCommand';
import { toggleSelection, useIsSelected, useSelectionStore } from '../../stores/selectionStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useIsCurrentItem } from '../../stores/usePlayback';
import { useUnavailability } from '../../stores/useUnavailability';
import { sizes } from '../../theme/tokens';
import type { SheetAction } from '../ui/ActionSheet';
import { CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SwipeableRow } from '../ui/SwipeableRow';
import { ItemArtwork } from './ItemArtwork';
import { ADD_TO_QUEUE } from './itemCommands';
import { getItemSubtitle, getItemTitle, joinDetails } from './itemLabels';
import { ItemMarks } from './ItemMarks';
import { openItemMenu } from './ItemMenu';
import { playIfAvailable } from './playIfAvailable';

const SELECT_ACTION = { name: 'select', label: 'Select' };
const QUEUE_ACTION = { name: 'addToQueue', label: 'Add to queue' };

export interface ItemRowProps {
  item: LibraryItem & SelectableItem;
  /** Not called while the item is unavailable: the row then explains why, or opens the paywall. */
  onPlay: () => void;
  /** Defaults to the track's title, or to the station's name. */
  title?: string;
  /** Defaults to "artist · album", or to the station's host. */
  subtitle?: string | null;
  /** Replaces the artwork. */
  leading?: ReactNode;
  /** Added to the item's menu. */
  extraActions?: SheetAction[];
  /** Shown before the menu button. */
  extraButton?: ReactNode;
  /** Shown last, and takes the space of the duration. */
  dragHandle?: ReactNode;
  /** Also turns off the swipe that adds the item to the queue. */
  hidesMenu?: boolean;
  /** For a list that contains only stations. */
  hidesLiveBadge?: boolean;
  /** Defaults to whether `item` is the one that plays. */
  isCurrent?: boolean;
  /** A long press starts selection. The screen must call `useSelectionSource`. */
  isSelectable?: boolean;
}

function ItemRowContent({
  item,
  onPlay,
  title = getItemTitle(item),
  subtitle = joinDetails([
    getItemSubtitle(item),
    item.itemType === 'track' && item.track.albumTitle,
  ]),
  leading = <ItemArtwork item={item} size={sizes.rowArtwork} />,
  extraActions,
  extraButton,
  dragHandle,
  hidesMenu,
  hidesLiveBadge,
  isCurrent,
  isSelectable,
}: ItemRowProps): ReactNode {
  const core = useCore();
  const { triggerHaptic } = useNativeUi();
  const isCurrentItem = useIsCurrentItem(item);
  const isPlaying = isCurrent ?? isCurrentItem;
  const unavailability = useUnavailability(item);
  const isSelected = useIsSelected(isSelectable ? item : null);

  function selectItem(): void {
    triggerHaptic();
    Keyboard.dismiss();
    toggleSelection(item);
  }

  const rowProps = {
    title,
    subtitle: subtitle ?? undefined,
    leading,
    isDimmed: unavailability !== null,
    // Also set in selection mode: without it, the end of the first long press counts as a press.
    onLongPress: isSelectable ? selectItem : undefined,
  };

  if (isSelected !== undefined) {
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<CheckMark isChecked={isSelected} />}
        isHighlighted={isSelected}
        onPress={() => toggleSelection(item)}
      />
    );
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <ItemMarks
          item={item}
          isCurrent={isPlaying}
          showsDuration={!dragHandle}
          showsLiveBadge={!hidesLiveBadge}
        />
      }
      buttons={
        <>
          {extraButton}
          {!hidesMenu && (
            <IconButton
              icon={EllipsisVertical}
              size={18}
              color="textTertiary"
              label={`Options for ${title}`}
              onPress={() => openItemMenu(item, extraActions)}
            />
          )}
          {dragHandle}
        </>
      }
      isHighlighted={isPlaying}
      accessibilityHint={unavailability ? getErrorMessage(unavailability) : undefined}
      accessibilityActions={[
        ...(hidesMenu ? [] : [QUEUE_ACTION]),
        ...(isSelectable ? [SELECT_ACTION] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === QUEUE_ACTION.name ? ADD_TO_QUEUE.run(core, [item]) : selectItem()
      }
      onPress={() => void playIfAvailable(core, item, onPlay).catch(showErrorToast)}
    />
  );
}

/** The row of a track or station. A swipe to either side adds it to the queue. */
export function ItemRow(props: ItemRowProps): ReactNode {
  const core = useCore();
  const isSelecting = useSelectionStore(({ selectedItems }) => selectedItems !== null);
  const row = <ItemRowContent {...props} />;
  if (props.hidesMenu) return row;
  return (
    <SwipeableRow
      icon={ADD_TO_QUEUE.icon}
      isEnabled={!isSelecting}
      onSwipe={() => ADD_TO_QUEUE.run(core, [props.item])}
    >
      {row}
    </SwipeableRow>
  );
}
