import type { PreviewEntry } from '@linnet/core/radio';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { formatCount, formatInteger } from '../../messages/formatValues';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

interface ImportFooterProps {
  checkedEntries: ReadonlySet<PreviewEntry>;
  /** Hides the footer without unmounting it, so that a running save keeps its progress. */
  isHidden: boolean;
}

interface ImportPlan {
  newEntries: PreviewEntry[];
  renamedEntries: PreviewEntry[];
}

function createImportPlan(entries: PreviewEntry[]): ImportPlan {
  return {
    newEntries: entries.filter((entry) => !entry.isAlreadyAdded),
    renamedEntries: entries.filter((entry) => entry.isAlreadyAdded),
  };
}

/** The button's label before and during the save, and the toast after it. */
function describePlan({
  newEntries,
  renamedEntries,
}: ImportPlan): Record<'idle' | 'busy' | 'done', string> {
  const stations = newEntries.length === 0 ? 'stations' : formatCount(newEntries.length, 'station');
  const names = formatCount(renamedEntries.length, 'name');
  if (renamedEntries.length === 0)
    return { idle: `Add ${stations}`, busy: `Adding ${stations}…`, done: `${stations} added` };
  if (newEntries.length === 0)
    return { idle: `Update ${names}`, busy: `Updating ${names}…`, done: `${names} updated` };
  return {
    idle: `Add ${formatInteger(newEntries.length)}, update ${names}`,
    busy: 'Saving stations…',
    done: `${stations} added, ${names} updated`,
  };
}

/** Saves the checked entries. The save continues if the user leaves the screen meanwhile. */
export function ImportFooter({ checkedEntries, isHidden }: ImportFooterProps): ReactNode {
  const { radio } = useCore();
  const navigation = useNavigation();
  const [savedCount, setSavedCount] = useState(0);
  const checkedPlan = useMemo(() => createImportPlan([...checkedEntries]), [checkedEntries]);
  const save = useMutation({
    async mutationFn({ newEntries, renamedEntries }: ImportPlan) {
      await radio.importStations(newEntries, {
        onProgress: ({ doneCount }) => setSavedCount(doneCount),
      });
      await radio.renameStations(renamedEntries, {
        onProgress: ({ doneCount }) => setSavedCount(newEntries.length + doneCount),
      });
    },
    onSuccess: (_, savedPlan) => showToast(describePlan(savedPlan).done),
  });
  if (isHidden) return null;

  const plan = save.isPending ? save.variables : checkedPlan;
  const entryCount = plan.newEntries.length + plan.renamedEntries.length;
  const labels = describePlan(plan);
  return (
    <ScreenFooter>
      {save.isPending && (
        <ProgressBar label="Saving stations" value={savedCount} maxValue={entryCount} />
      )}
      <Button
        label={save.isPending ? labels.busy : labels.idle}
        variant="filled"
        size="large"
        isBusy={save.isPending}
        isDisabled={entryCount === 0}
        onPress={() => save.mutate(checkedPlan, { onSuccess: () => navigation.goBack() })}
      />
    </ScreenFooter>
  );
}
