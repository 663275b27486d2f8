import { createTrackItem, getSourceUnavailability } from '@linnet/core/items';
import type { DirectoryChild } from '@linnet/core/library';
import {
  createDirectoryPlayableList,
  playDirectoryFrom,
  type DirectoryList,
} from '@linnet/core/playback';
import { getBaseName, getFileName } from '@linnet/core/text';
import { useMutation } from '@tanstack/react-query';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { ItemRow } from '../../components/items/ItemRow';
import { ListItemRow } from '../../components/items/ListItemRow';
import { ListRow } from '../../components/ui/ListRow';
import { describeAudioFile } from '../../messages/describeAudioFile';
import { useCore } from '../../stores/useCore';
import { usePalette } from '../../theme/ThemeContext';
import { EntryArtwork } from '../servers/browser/EntryArtwork';

interface DirectoryEntryRowProps {
  list: DirectoryList;
  index: number;
  child: Exclude<DirectoryChild, { childType: 'directory' }>;
}

/** Shows a file by its name until its tags have been read. Both kinds of row play on a tap. */
export function DirectoryEntryRow({ list, index, child }: DirectoryEntryRowProps): ReactNode {
  const core = useCore();
  const palette = usePalette();
  const { path, fileSize } = child.entry;
  const isSourceAvailable = useStore(
    core.availability,
    (availability) => getSourceUnavailability(list.sourceId, availability) === null,
  );
  const { mutate: playEntry, isPending } = useMutation({
    mutationFn: () => playDirectoryFrom(core, list, child.entry),
  });

  if (child.childType === 'unreadFile')
    return (
      <ListRow
        title={getBaseName(getFileName(path))}
        subtitle={describeAudioFile(path, fileSize)}
        leading={<EntryArtwork artworkPath={null} icon={Music} tone="neutral" />}
        trailing={
          isPending && <ActivityIndicator aria-label="Opening" color={palette.accentText} />
        }
        isDimmed={!isSourceAvailable}
        onPress={() => playEntry()}
      />
    );
  const item = createTrackItem(child.track);
  if (list.unreadCount > 0) return <ItemRow item={item} isSelectable onPlay={playEntry} />;
  return <ListItemRow list={createDirectoryPlayableList(core, list)} index={index} item={item} />;
}
