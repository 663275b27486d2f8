import type { PlaylistSummary } from '@linnet/core/playlists';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { Artwork } from '../Artwork';

interface PlaylistArtworkProps {
  playlist: PlaylistSummary;
  size: number;
  borderRadius?: number;
}

/** A 2 x 2 mosaic of the playlist's first covers. Two or three covers repeat on the diagonals. */
export function PlaylistArtwork({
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
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
