import type { Core } from '@linnet/core';
import type { ItemReference } from '@linnet/core/context';
import type { Playlist } from '@linnet/core/playlists';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../messages/getErrorMessage';
import { openOverlay } from '../../stores/overlayStore';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { describeItems } from '../items/itemLabels';
import { Dialog } from '../ui/Dialog';
import { useOverlay } from '../ui/useOverlay';
import { PlaylistNameField } from './PlaylistNameField';

interface PlaylistNameDialogProps {
  title: string;
  confirmLabel: string;
  /** Null for a new playlist. */
  playlist: Playlist | null;
  saveName: (core: Core, name: string) => Promise<void>;
}

function PlaylistNameDialog({
  title,
  confirmLabel,
  playlist,
  saveName,
}: PlaylistNameDialogProps): ReactNode {
  const core = useCore();
  const { close } = useOverlay();
  const [name, setName] = useState(playlist?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const save = useMutation({
    mutationFn: () => saveName(core, name),
    onSuccess: close,
    onError: (error) => setErrorMessage(describeError(error)),
  });

  function submitName(): void {
    if (save.isIdle || save.isError) save.mutate();
  }

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(null);
  }

  return (
    <Dialog
      title={title}
      confirmButton={{ label: confirmLabel, isBusy: save.isPending, onPress: submitName }}
    >
      <PlaylistNameField
        playlistId={playlist?.id ?? null}
        isSaving={save.isPending || save.isSuccess}
        value={name}
        errorMessage={errorMessage}
        onChangeText={changeName}
        onSubmitEditing={submitName}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
      />
    </Dialog>
  );
}

/** Asks for a name, then creates a playlist that contains `items`. */
export function openNewPlaylistDialog(items: readonly ItemReference[]): void {
  async function createPlaylist({ playlists }: Core, name: string): Promise<void> {
    await playlists.createPlaylist(name, items);
    showToast(
      items.length === 0 ? 'Playlist created' : `${describeItems(items)} added to “${name.trim()}”`,
    );
  }
  openOverlay(
    <PlaylistNameDialog
      title="New playlist"
      confirmLabel="Create"
      playlist={null}
      saveName={createPlaylist}
    />,
  );
}

export function openRenamePlaylistDialog(playlist: Playlist): void {
  openOverlay(
    <PlaylistNameDialog
      title="Rename playlist"
      confirmLabel="Save"
      playlist={playlist}
      saveName={({ playlists }, name) => playlists.renamePlaylist(playlist.id, name)}
    />,
  );
}
