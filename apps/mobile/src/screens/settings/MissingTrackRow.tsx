import type { MissingTrack } from '@linnet/core/scanner';
import { useMutation } from '@tanstack/react-query';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Mark } from '../../components/items/ItemMarks';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import { sizes, spacing } from '../../theme/tokens';

interface MatchSuggestionProps {
  track: MissingTrack;
  match: NonNullable<MissingTrack['match']>;
}

function MatchSuggestion({ track, match }: MatchSuggestionProps): ReactNode {
  const { cleanup } = useCore();
  const move = useMutation({
    mutationFn: () => cleanup.moveLinks(track.id, match.trackId),
    onSuccess: () => showToast('Your favorites and playlists now use that copy'),
  });

  async function confirmMove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Use this copy of “${track.title}”?`,
      message:
        'It takes the place of the missing song in your favorites, playlists and history, even if that file comes back.',
      confirmLabel: 'Replace',
      children: <Text variant="secondaryMedium">{match.path}</Text>,
    });
    if (isConfirmed) move.mutate();
  }

  return (
    <Card style={styles.offer}>
      <Icon icon={CornerDownRight} size={16} color="textTertiary" />
      <View style={styles.labels}>
        <Text variant="secondaryStrong">{`${match.format} copy found`}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
          {match.path}
        </Text>
      </View>
      <Button
        label="Use copy"
        size="small"
        isBusy={move.isPending}
        onPress={() => void confirmMove()}
      />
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
      {track.match && <MatchSuggestion track={track} match={track.match} />}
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
