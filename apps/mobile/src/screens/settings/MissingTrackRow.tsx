import type { MissingTrack } from '@linnet/core/scanner';
import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Mark } from '../../components/items/ItemMarks';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import { sizes, spacing } from '../../theme/tokens';

interface MatchOfferProps {
  missingId: string;
  match: NonNullable<MissingTrack['match']>;
}

function MatchOffer({ missingId, match }: MatchOfferProps): ReactNode {
  const { cleanup } = useCore();
  const move = useMutation({
    mutationFn: () => cleanup.moveLinks(missingId, match.trackId),
    onSuccess: () => showToast('Your favorites and playlists now use that copy'),
  });

  return (
    <Card style={styles.offer}>
      <View style={styles.labels}>
        <Text variant="secondaryStrong">{`You also have it as ${match.format}`}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {match.path}
        </Text>
      </View>
      <Button label="Use it" size="small" isBusy={move.isPending} onPress={move.mutate} />
    </Card>
  );
}

export function MissingTrackRow({ track }: { track: MissingTrack }): ReactNode {
  const protectOnCleanup = useSettings((settings) => settings.protectOnCleanup);
  const isKept = protectOnCleanup && (track.isFavorite || track.isInPlaylist);

  return (
    <>
      <View accessible style={styles.row}>
        <Artwork artworkPath={track.artworkPath} name={track.albumTitle} size={sizes.rowArtwork} />
        <View style={styles.labels}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {track.title}
          </Text>
          <View style={styles.details}>
            {track.isFavorite && (
              <Mark label="Favorite" icon={Heart} size={12} color="accentText" isFilled />
            )}
            {track.isInPlaylist && (
              <Mark label="In a playlist" icon={ListMusic} color="accentText" />
            )}
            <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.labels}>
              {track.artist}
            </Text>
          </View>
        </View>
        {isKept ? (
          <Badge label="To keep" tone="accent" />
        ) : (
          <Badge label="To remove" tone="error" />
        )}
      </View>
      {track.match && <MatchOffer missingId={track.id} match={track.match} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
});
