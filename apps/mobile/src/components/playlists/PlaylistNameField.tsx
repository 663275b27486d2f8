import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';

interface PlaylistNameFieldProps extends Omit<ComponentProps<typeof TextField>, 'label' | 'hint'> {
  value: string;
  /** Null for a new playlist. */
  playlistId: string | null;
  /** A playlist that is being created would be reported as its own duplicate. */
  isSaving: boolean;
}

/** Warns about a name that another playlist has, but accepts it. */
export function PlaylistNameField({
  playlistId,
  isSaving,
  ...fieldProps
}: PlaylistNameFieldProps): ReactNode {
  const { playlists } = useCore();
  const { data: isNameInUse } = useCoreQuery({
    key: ['isPlaylistNameInUse', fieldProps.value, playlistId],
    topics: ['playlists'],
    load: () => playlists.isNameInUse(fieldProps.value, playlistId),
  });
  const isDuplicate = isNameInUse === true && !isSaving;
  const warning = isDuplicate ? 'You already have a playlist with this name.' : undefined;
  useAnnouncement(warning);

  return (
    <TextField
      label="Playlist name"
      hint={warning}
      trailing={
        isDuplicate && (
          <View style={styles.warningIcon}>
            <Icon icon={TriangleAlert} size={18} color="textSecondary" />
          </View>
        )
      }
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  warningIcon: { paddingHorizontal: spacing.md },
});
