import type { TrackSummary } from '@linnet/core/library';
import { getBaseName } from '@linnet/core/text';
import { useMutation } from '@tanstack/react-query';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { joinDetails } from '../../../components/items/itemLabels';
import { Mark } from '../../../components/items/ItemMarks';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { describeAudioFile } from '../../../messages/describeAudioFile';
import { formatCount } from '../../../messages/formatValues';
import { openOverlay } from '../../../stores/overlayStore';
import { useCore } from '../../../stores/useCore';
import { usePlayback } from '../../../stores/usePlayback';
import { usePalette } from '../../../theme/ThemeContext';
import { EntryArtwork } from './EntryArtwork';
import type { RemoteDirectory, RemoteFile } from './RemoteDirectory';
import { getFileActions, streamFile } from './remoteFileActions';

interface RemoteFileRowProps {
  directory: RemoteDirectory;
  file: RemoteFile;
  /** Empty until the file's tags have been read. An image has several. */
  tracks: readonly TrackSummary[];
}

function LibraryMark({ tracks: [track] }: Pick<RemoteFileRowProps, 'tracks'>): ReactNode {
  if (track?.localCopyPath)
    return <Mark label="Downloaded" icon={CircleArrowDown} size={16} color="accentText" />;
  return track?.isInLibrary && <Mark label="In your library" icon={Check} size={16} />;
}

export function RemoteFileRow({ directory, file, tracks }: RemoteFileRowProps): ReactNode {
  const core = useCore();
  const palette = usePalette();
  const [track] = tracks;
  const isCurrent = usePlayback(({ currentItem }) =>
    tracks.some(({ id }) => id === currentItem?.itemId),
  );
  const { mutate: startStream, isPending } = useMutation({
    mutationFn: () => streamFile(core, directory, file),
  });

  const { name, size } = file.audio;
  const title = getBaseName(name);
  const subtitle = joinDetails([
    describeAudioFile(name, size),
    tracks.length > 1 && formatCount(tracks.length, 'song'),
  ]);
  const artwork = <EntryArtwork artworkPath={track?.artworkPath} icon={Music} tone="neutral" />;

  function openMenu(): void {
    const actions = [
      { icon: Play, label: 'Play', onPress: startStream },
      ...getFileActions(core, directory, file, track),
    ];
    openOverlay(
      <ActionSheet title={title} subtitle={subtitle} artwork={artwork} actions={actions} />,
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={artwork}
      trailing={
        <>
          {isPending && <ActivityIndicator aria-label="Opening" color={palette.accentText} />}
          {isCurrent && <Mark label="Playing" icon={AudioLines} size={16} color="accentText" />}
          <LibraryMark tracks={tracks} />
        </>
      }
      buttons={
        <IconButton
          icon={EllipsisVertical}
          size={18}
          color="textTertiary"
          label={`Options for ${title}`}
          onPress={openMenu}
        />
      }
      isHighlighted={isCurrent}
      onPress={() => startStream()}
    />
  );
}
