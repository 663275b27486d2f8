import { createTrackItem, type PlayableList } from '@linnet/core/items';
import type { AlbumDetail, TrackSummary } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTrackNumber } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { Text } from '../../components/ui/Text';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';

interface AlbumTrackRowProps {
  album: AlbumDetail;
  list: PlayableList;
  track: TrackSummary;
  index: number;
}

/** Shows the number in place of the cover, and the artist only where it differs from the album's. */
export function AlbumTrackRow({ album, list, track, index }: AlbumTrackRowProps): ReactNode {
  const styles = useStyles();
  const work = album.works.find(
    ({ startIndex, trackCount }) => index >= startIndex && index < startIndex + trackCount,
  );
  return (
    <ListItemRow
      list={list}
      index={index}
      item={createTrackItem(track)}
      title={work?.movementTitles[index - work.startIndex]}
      subtitle={track.artist === album.albumArtist ? null : track.artist}
      leading={
        <View style={[styles.numberColumn, work && styles.movement]}>
          <Text color="textTertiary" isTabular isCentered style={styles.number}>
            {formatTrackNumber(track) ?? '–'}
          </Text>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  numberColumn: { height: sizes.row, justifyContent: 'center' },
  number: { minWidth: spacing.xl },
  // The lines of adjacent movements join, which shows where their work ends.
  movement: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: palette.placeholder },
}));
