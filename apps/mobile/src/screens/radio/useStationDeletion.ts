import { useIsMutating, useMutation } from '@tanstack/react-query';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

interface DeletionRequest {
  stationIds: string[];
  /** Names the stations in the dialog and the toast: "“Harbor FM”" or "12 stations". */
  description: string;
}

const MUTATION_KEY = ['deleteStations'];

/** Deleting thousands of stations takes seconds. */
export function useIsDeletingStations(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Returns a function that asks for confirmation, then deletes. */
export function useStationDeletion(): (request: DeletionRequest) => void {
  const { radio } = useCore();
  const deletion = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ stationIds }: DeletionRequest) => radio.deleteStations(stationIds),
    onSuccess: (_, { description }) => showToast(`${description} deleted`),
  });

  async function confirmAndDelete(request: DeletionRequest): Promise<void> {
    const subject = request.stationIds.length === 1 ? 'It' : 'They';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${request.description}?`,
      message: `${subject} will also be removed from your favorites, playlists and queue.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(request);
  }

  return (request) => void confirmAndDelete(request);
}
