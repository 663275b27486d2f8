import type { Core } from '@linnet/core';
import { DEFAULT_LIST_QUERY, type TrackSummary } from '@linnet/core/library';
import { getEntryName, listEntrySearchTexts, type UnresolvedEntry } from '@linnet/core/playlists';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../components/items/itemLabels';
import { QueryView } from '../../components/ui/QueryView';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useOverlay } from '../../components/ui/useOverlay';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { formatClockTime } from '../../messages/formatValues';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { TrackSearch } from './TrackSearch';

interface FindTrackSheetProps {
  playlistId: string;
  entry: UnresolvedEntry;
}

/** Resolves with the most specific words of `entry` that find a song, or with '' for all songs. */
async function suggestSearchText({ library }: Core, entry: UnresolvedEntry): Promise<string> {
  for (const searchText of listEntrySearchTexts(entry)) {
    if ((await library.countTracks({ ...DEFAULT_LIST_QUERY, searchText })) > 0) return searchText;
  }
  return '';
}

/** Lets the user say which song an unresolved entry means. */
export function FindTrackSheet({ playlistId, entry }: FindTrackSheetProps): ReactNode {
  const core = useCore();
  const { close } = useOverlay();
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const suggestion = useCoreQuery({
    key: ['entrySearchText', entry],
    topics: ['tracks'],
    load: () => suggestSearchText(core, entry),
  });

  async function chooseTrack(track: TrackSummary): Promise<void> {
    close();
    await core.playlists.resolveEntry(playlistId, entry.entryId, track.id);
    showToast(`“${track.title}” is now in the playlist`);
  }

  return (
    <Sheet title="Find song" isTall>
      {!isKeyboardVisible && (
        <View style={styles.entry}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {joinDetails([
              getEntryName(entry),
              entry.durationMs !== null && formatClockTime(entry.durationMs),
            ])}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {entry.location}
          </Text>
        </View>
      )}
      <QueryView query={suggestion}>
        {(initialText) => (
          <TrackSearch
            initialText={initialText}
            getRowProps={(track) => ({
              trailing: (
                <Text variant="caption" color="textTertiary" isTabular>
                  {formatClockTime(track.durationMs)}
                </Text>
              ),
              onPress: () => void chooseTrack(track).catch(showErrorToast),
            })}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  entry: {
    gap: 2,
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textTertiary,
  },
}));
