import type { PlaylistSummary } from '@linnet/core/playlists';
import ListMusic from 'lucide-react-native/icons/list-music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/ThemeContext';
import { radius, sizes } from '../../theme/tokens';
import { Artwork } from '../Artwork';
import { ArtworkEdge } from '../ArtworkEdge';
import { Icon } from '../ui/Icon';

interface PlaylistArtworkProps {
  playlist: PlaylistSummary;
  size: number;
  borderRadius?: number;
}

/** A 2 x 2 mosaic of the playlist's first covers. Two or three covers repeat on the diagonals. */
function Mosaic({
  playlist: { name, artworkPaths },
  size,
  borderRadius = radius.sm,
}: PlaylistArtworkProps): ReactNode {
  const [first = null, second = null, third = second, fourth = first] = artworkPaths;
  if (second === null) {
    return (
      <Artwork
        artworkPath={first}
        name={name}
        size={size}
        borderRadius={borderRadius}
        placeholderIcon={ListMusic}
      />
    );
  }

  const tileProps = { name, size: size / 2, borderRadius: 0 };
  return (
    <View style={[styles.mosaic, { width: size, height: size, borderRadius }]}>
      <View style={styles.row}>
        <Artwork artworkPath={first} {...tileProps} />
        <Artwork artworkPath={second} {...tileProps} />
      </View>
      <View style={styles.row}>
        <Artwork artworkPath={third} {...tileProps} />
        <Artwork artworkPath={fourth} {...tileProps} />
      </View>
      <ArtworkEdge borderRadius={borderRadius} />
    </View>
  );
}

/** A smart playlist's mosaic carries a mark. */
export function PlaylistArtwork(props: PlaylistArtworkProps): ReactNode {
  const palette = usePalette();
  if (!props.playlist.smartRules) return <Mosaic {...props} />;
  const isSmall = props.size <= sizes.rowArtwork;
  const inset = isSmall ? 3 : 6;
  return (
    <View>
      <Mosaic {...props} />
      <View
        style={[styles.mark, { margin: inset, padding: inset, backgroundColor: palette.scrim }]}
      >
        <Icon icon={Sparkles} size={isSmall ? 11 : 14} color="buttonText" isFilled />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 0, left: 0, borderRadius: radius.pill },
  mosaic: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
