import { splitEntryName, type UnresolvedEntry } from '@linnet/core/playlists';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListMinus from 'lucide-react-native/icons/list-minus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../components/items/itemLabels';
import { DragHandle } from '../../components/lists/DragHandle';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { openOverlay } from '../../stores/overlayStore';
import { useSelectionStore } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes } from '../../theme/tokens';
import { removeEntries } from './createRemoveCommand';
import { FindTrackSheet } from './FindTrackSheet';

function UnresolvedArtwork(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.artwork}>
      <Icon icon={Search} size={20} />
    </View>
  );
}

interface UnresolvedRowProps {
  playlistId: string;
  entry: UnresolvedEntry;
}

/** The greyed-out row of an entry whose song was not found. A tap opens Find song. */
export function UnresolvedRow({ playlistId, entry }: UnresolvedRowProps): ReactNode {
  const core = useCore();
  const isSelecting = useSelectionStore(({ selectedItems }) => selectedItems !== null);
  const { artist, title } = splitEntryName(entry);

  function openFindTrack(): void {
    openOverlay(<FindTrackSheet playlistId={playlistId} entry={entry} />);
  }

  function openMenu(): void {
    const actions = [
      { icon: Search, label: 'Find song', onPress: openFindTrack },
      {
        icon: ListMinus,
        label: 'Remove from playlist',
        onPress: () => removeEntries(core, playlistId, [entry.entryId], '1 song'),
      },
    ];
    openOverlay(
      <ActionSheet
        title={title}
        subtitle="Not found in your library"
        artwork={<UnresolvedArtwork />}
        actions={actions}
      />,
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(['Not found', artist])}
      accessibilityHint="Opens Find song"
      leading={<UnresolvedArtwork />}
      isDimmed
      disabled={isSelecting}
      onPress={openFindTrack}
      buttons={
        !isSelecting && (
          <>
            <IconButton
              icon={EllipsisVertical}
              size={18}
              color="textTertiary"
              label={`Options for ${title}`}
              onPress={openMenu}
            />
            <DragHandle title={title} />
          </>
        )
      }
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  artwork: {
    width: sizes.rowArtwork,
    height: sizes.rowArtwork,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textPrimary,
  },
}));
