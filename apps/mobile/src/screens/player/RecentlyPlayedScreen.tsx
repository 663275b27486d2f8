import { createPlayableList, type LibraryItem } from '@linnet/core/items';
import { getCurrentEntry } from '@linnet/core/playback';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { getItemSubtitle, joinDetails } from '../../components/items/itemLabels';
import { ItemRow } from '../../components/items/ItemRow';
import { PlayButtons } from '../../components/items/PlayButtons';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { Screen } from '../../components/ui/Screen';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { formatTimeAgo } from '../../messages/formatTimeAgo';
import { formatCount } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { useSelectionSource } from '../../stores/selectionStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { useQueue } from '../../stores/usePlayback';
import { BrowseSongsButton } from '../library/BrowseSongsButton';

const TITLE = 'Recently played';
const TIME_UPDATE_INTERVAL_MS = 30_000;

/** `entryId` tells two plays of one item apart. */
type PlayedItem = LibraryItem & { entryId: number; playedAt: string };

const REMOVE_COMMAND: ItemCommand = {
  icon: Trash,
  label: 'Remove from history',
  shortLabel: 'Remove',
  run({ playback }, items) {
    playback.removeRecentPlays(items.flatMap(({ entryId }) => entryId ?? [])).catch(showErrorToast);
  },
};

/** The time comes first, so that a long artist name never cuts it off. */
function describePlay(item: PlayedItem): string {
  const timeAgo = formatTimeAgo(item.playedAt);
  return joinDetails([timeAgo.charAt(0).toUpperCase() + timeAgo.slice(1), getItemSubtitle(item)]);
}

function useRegularRender(): void {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, TIME_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

/** Returns the play that was tapped, or else the latest play of the current item. */
function useCurrentPlay(items: PlayedItem[]): PlayedItem | undefined {
  const entry = useQueue(getCurrentEntry);
  const plays = items.filter(({ itemId }) => itemId === entry?.itemId);
  return plays.find(({ entryId }) => entryId === entry?.listEntryId) ?? plays[0];
}

function ClearButton(): ReactNode {
  const { playback } = useCore();

  async function clearHistory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear Recently played?',
      message: 'This empties the list. Your songs and their play counts stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await playback.clearRecentlyPlayed();
  }

  return (
    <IconButton
      icon={Trash}
      label="Clear history"
      onPress={() => void clearHistory().catch(showErrorToast)}
    />
  );
}

function PlayedItemList({ items }: { items: PlayedItem[] }): ReactNode {
  const core = useCore();
  const { icon, label, run } = REMOVE_COMMAND;
  const paddingBottom = useContentBottomPadding();
  const list = useMemo(() => createPlayableList(TITLE, items), [items]);
  const currentPlay = useCurrentPlay(items);
  useSelectionSource(list, [REMOVE_COMMAND]);
  useRegularRender();

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.entryId)}
      ListHeaderComponent={<PlayButtons list={list} caption={formatCount(items.length, 'play')} />}
      renderItem={({ item, index }) => (
        <ItemRow
          item={item}
          subtitle={describePlay(item)}
          isSelectable
          isCurrent={item === currentPlay}
          extraActions={[{ icon, label, onPress: () => run(core, [item]) }]}
          onPlay={() => core.playback.playListFrom(list, index)}
        />
      )}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

export function RecentlyPlayedScreen(): ReactNode {
  const { playback } = useCore();
  const playedItems = useCoreQuery({
    key: ['recentlyPlayed'],
    topics: ['history', 'tracks', 'stations'],
    async load() {
      const plays = await playback.listRecentlyPlayed();
      return plays.map(({ id, playedAt, item }) => ({ ...item, entryId: id, playedAt }));
    },
  });

  return (
    <Screen
      title={TITLE}

      actions={playedItems.data?.length ? <ClearButton /> : undefined}
    >
      <QueryView query={playedItems}>
        {(items) =>
          items.length > 0 ? (
            <PlayedItemList items={items} />
          ) : (
            <EmptyState
              icon={History}
              title="Nothing played yet"
              message="Songs and stations appear here after you’ve listened for 30 seconds."
            >
              <BrowseSongsButton />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
