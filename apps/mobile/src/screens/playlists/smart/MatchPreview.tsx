import type { SmartRules } from '@linnet/core/playlists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemArtwork } from '../../../components/items/ItemArtwork';
import { getItemSubtitle, getItemTitle } from '../../../components/items/itemLabels';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCount, formatTotalDuration } from '../../../messages/formatValues';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';
import { PLAYLIST_TOPICS } from '../../../stores/usePlaylist';
import { spacing } from '../../../theme/tokens';

const PREVIEW_RANGE = { offset: 0, limit: 5 };
const ARTWORK_SIZE = 40;

interface MatchProps {
  rules: SmartRules;
}

/** The number and length of the songs that `rules` choose now. An error replaces the length. */
export function MatchCount({
  rules,
  errorMessage,
}: MatchProps & { errorMessage: string | null }): ReactNode {
  const { playlists } = useCore();
  const { data: totals } = useCoreQuery({
    key: ['matchTotals', rules],
    topics: PLAYLIST_TOPICS,
    load: () => playlists.getMatchTotals(rules),
  });
  const countLabel = totals && formatCount(totals.trackCount, 'song');
  const lengthLabel = totals?.trackCount
    ? formatTotalDuration(totals.durationMs)
    : 'None match yet';
  useAnnouncement(errorMessage ?? countLabel);

  return (
    <View style={styles.labels}>
      <Text variant="title" isTabular>
        {countLabel}
      </Text>
      {totals && (
        <Text variant="secondary" color={errorMessage ? 'errorText' : 'textSecondary'} isTabular>
          {errorMessage ?? lengthLabel}
        </Text>
      )}
    </View>
  );
}

/** The first songs that `rules` choose now. */
export function MatchPreview({ rules }: MatchProps): ReactNode {
  const { items, playlists } = useCore();
  const { data: matches = [] } = useCoreQuery({
    key: ['matchPreview', rules],
    topics: PLAYLIST_TOPICS,
    load: () => playlists.listMatches(rules, PREVIEW_RANGE).then(items.getItems),
  });
  if (matches.length === 0) return null;

  return (
    <View style={styles.preview}>
      <Text role="heading" variant="title">
        Preview
      </Text>
      {matches
        .filter((item) => item !== null)
        .map((item) => (
          <View key={item.itemId} accessible style={styles.row}>
            <ItemArtwork item={item} size={ARTWORK_SIZE} />
            <View style={styles.labels}>
              <Text variant="bodyMedium" numberOfLines={1}>
                {getItemTitle(item)}
              </Text>
              <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                {getItemSubtitle(item)}
              </Text>
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
