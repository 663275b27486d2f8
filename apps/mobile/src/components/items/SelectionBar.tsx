import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatInteger } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { countSelectedItems, loadSelectedItems } from '../../stores/Selection';
import {
  endSelection,
  getSelection,
  selectAll,
  useSelectionStore,
} from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useHasRemoteTracks } from '../../stores/useHasRemoteTracks';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { DOWNLOAD, ITEM_COMMANDS } from './itemCommands';
import { openSelectionMenu } from './selectionMenu';
import { SelectionToolbar } from './SelectionToolbar';

/** With More, this many fit the narrowest phone. */
const MAX_VISIBLE_COMMANDS = 4;
const MORE = { icon: Ellipsis, label: 'More actions', shortLabel: 'More' };

/** The count and commands of the selected rows. Render it only in selection mode. */
export function SelectionBar(): ReactNode {
  const core = useCore();
  const state = useSelectionStore();
  const selection = getSelection(state);
  const itemCount = countSelectedItems(selection);
  const hasTracks = [...selection.selectedItems.values()].some((item) => item.itemType === 'track');
  const canDownload = useHasRemoteTracks() && hasTracks;
  const commands = [...ITEM_COMMANDS, ...state.extraCommands, ...(canDownload ? [DOWNLOAD] : [])];
  const visibleCommands = commands.slice(0, MAX_VISIBLE_COMMANDS);
  const overflowCommands = commands.slice(MAX_VISIBLE_COMMANDS);

  async function runCommand(command: ItemCommand | typeof MORE): Promise<void> {
    if (!('run' in command))
      return openSelectionMenu(core, selection, { visibleCommands, overflowCommands });
    const items = await loadSelectedItems(selection);
    endSelection();
    command.run(core, items);
  }

  const selectAllMutation = useMutation({ mutationFn: selectAll });
  const commandMutation = useMutation({ mutationFn: runCommand });

  return (
    <SelectionToolbar
      countLabel={`${formatInteger(itemCount)} selected`}
      commands={[...visibleCommands, MORE]}
      isDisabled={itemCount === 0 || commandMutation.isPending}
      onCommand={commandMutation.mutate}
      onDone={endSelection}
    >
      <Button
        label="Select all"
        variant="text"
        size="small"
        isBusy={selectAllMutation.isPending}
        onPress={selectAllMutation.mutate}
        style={styles.selectAll}
      />
    </SelectionToolbar>
  );
}

const styles = StyleSheet.create({
  // Gives part of the button's padding to the count.
  selectAll: { marginHorizontal: -spacing.md },
});
