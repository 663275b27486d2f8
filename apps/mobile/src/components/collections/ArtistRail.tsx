import type { ArtistProfile } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/openScreen';
import { spacing } from '../../theme/tokens';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';
import { ArtistArtwork } from './ArtistArtwork';
import { CoverRail } from './CoverRail';

const PICTURE_SIZE = 96;

function ArtistCell({ artist }: { artist: ArtistProfile }): ReactNode {
  return (
    <ScalePressable
      onPress={() => openScreen('Artist', { artistKey: artist.artistKey })}
      style={styles.cell}
    >
      <ArtistArtwork artist={artist} size={PICTURE_SIZE} />
      <Text variant="secondaryStrong" isCentered numberOfLines={2}>
        {artist.name}
      </Text>
    </ScalePressable>
  );
}

interface ArtistRailProps {
  title: string;
  artists: ArtistProfile[];
}

export function ArtistRail({ title, artists }: ArtistRailProps): ReactNode {
  return (
    <CoverRail
      title={title}
      rows={artists}
      getKey={(artist) => artist.artistKey}
      renderCell={(artist) => <ArtistCell artist={artist} />}
    />
  );
}

const styles = StyleSheet.create({
  cell: { width: PICTURE_SIZE, gap: spacing.sm },
});
