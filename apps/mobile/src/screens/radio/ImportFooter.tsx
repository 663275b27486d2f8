import type { PreviewEntry } from '@linnet/core/radio';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { formatCount } from '../../messages/formatValues';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

interface ImportFooterProps {
  checkedEntries: ReadonlySet<PreviewEntry>;
  /** Hides the footer without unmounting it, so that a running save keeps its progress. */
  isHidden: boolean;
}

/** Saves the checked entries. The save continues if the user leaves the screen meanwhile. */
export function ImportFooter({ checkedEntries, isHidden }: ImportFooterProps): ReactNode {
  const { radio } = useCore();
  const navigation = useNavigation();
  const [savedCount, setSavedCount] = useState(0);
  const save = useMutation({
    mutationFn: (entries: PreviewEntry[]) =>
      radio.importStations(entries, { onProgress: ({ doneCount }) => setSavedCount(doneCount) }),
    onSuccess: (_, entries) => showToast(`${formatCount(entries.length, 'station')} added`),
  });

  if (isHidden) return null;
  const entryCount = save.isPending ? save.variables.length : checkedEntries.size;
  const stations = entryCount === 0 ? 'stations' : formatCount(entryCount, 'station');
  return (
    <ScreenFooter>
      {save.isPending && (
        <ProgressBar label="Adding stations" value={savedCount} maxValue={entryCount} />
      )}
      <Button
        label={save.isPending ? `Adding ${stations}…` : `Add ${stations}`}
        variant="filled"
        size="large"
        isBusy={save.isPending}
        isDisabled={entryCount === 0}
        onPress={() => save.mutate([...checkedEntries], { onSuccess: () => navigation.goBack() })}
      />
    </ScreenFooter>
  );
}
