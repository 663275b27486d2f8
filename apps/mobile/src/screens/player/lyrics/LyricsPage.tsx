import type { LibraryItem } from '@linnet/core/items';
import { parseLyrics } from '@linnet/core/lyrics';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { QueryView } from '../../../components/ui/QueryView';
import { Text } from '../../../components/ui/Text';
import { radius, spacing } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';
import { useTrack } from '../useTrack';
import { LyricsList } from './LyricsList';

interface LyricsPageProps {
  item: LibraryItem;
  height: number;
  /** False while the pager shows the cover. */
  isVisible: boolean;
}

function NoLyrics({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon icon={MessageSquareQuote} size={28} />
      </View>
      <Text role="heading" variant="title">
        No lyrics
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

function TrackLyrics({ item, height, isVisible }: LyricsPageProps): ReactNode {
  const trackQuery = useTrack(item.itemId);
  const lyricsText = trackQuery.data?.lyricsText ?? '';
  const lyrics = useMemo(() => parseLyrics(lyricsText), [lyricsText]);

  return (
    <QueryView query={trackQuery} skeleton={null}>
      {() =>
        lyrics.lines.some((line) => line.text !== '') ? (
          <LyricsList lyrics={lyrics} viewportHeight={height} isVisible={isVisible} />
        ) : (
          <NoLyrics message="Lyrics come from the song’s tags, or an .lrc or .txt file with the same name." />
        )
      }
    </QueryView>
  );
}

export function LyricsPage(props: LyricsPageProps): ReactNode {
  if (props.item.itemType === 'station')
    return <NoLyrics message="Radio stations don’t send lyrics." />;
  return <TrackLyrics {...props} />;
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  disc: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: BACKDROP_COLORS.controlFill,
  },
  message: { maxWidth: 280 },
});
