import { createTrackReference } from '@linnet/core/context';
import type { Playlist } from '@linnet/core/playlists';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { CheckMark } from '../../components/ui/CheckMark';
import { Sheet } from '../../components/ui/Sheet';
import { useOverlay } from '../../components/ui/useOverlay';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { formatCount } from '../../messages/formatValues';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { TrackSearch } from './TrackSearch';

interface AddTracksSheetProps {
  playlist: Playlist;
}

/** Lists the library's songs, and appends the checked ones to `playlist` in the order of checking. */
export function AddTracksSheet({ playlist }: AddTracksSheetProps): ReactNode {
  const { playlists } = useCore();
  const { close } = useOverlay();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const save = useMutation({
    mutationFn: () => playlists.addItems(playlist.id, checkedIds.map(createTrackReference)),
    onSuccess() {
      close();
      showToast(`${formatCount(checkedIds.length, 'song')} added`);
    },
  });

  function toggleTrack(trackId: string): void {
    setCheckedIds((ids) =>
      ids.includes(trackId) ? ids.filter((id) => id !== trackId) : [...ids, trackId],
    );
  }

  return (
    <Sheet title="Add songs" isTall>
      <TrackSearch
        getRowProps={({ id }) => ({
          role: 'checkbox',
          'aria-checked': checkedIds.includes(id),
          trailing: <CheckMark isChecked={checkedIds.includes(id)} />,
          isHighlighted: checkedIds.includes(id),
          onPress: () => toggleTrack(id),
        })}
      />
      {!isKeyboardVisible && (
        <Button
          label={
            checkedIds.length === 0
              ? 'Choose songs to add'
              : `Add ${formatCount(checkedIds.length, 'song')}`
          }
          variant="filled"
          isBusy={save.isPending}
          isDisabled={checkedIds.length === 0}
          onPress={save.mutate}
          style={styles.button}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.page, marginTop: spacing.md },
});
