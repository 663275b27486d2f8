import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatInteger } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { endSelection, selectAll, useSelectionStore } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useHasRemoteTracks } from '../../stores/useHasRemoteTracks';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { DOWNLOAD, ITEM_COMMANDS } from './itemCommands';
import { createMoreCommand } from './selectionMenu';
import { SelectionToolbar } from './SelectionToolbar';

/** With More, this many fit the narrowest phone. */
const MAX_VISIBLE_COMMANDS = 4;

/** The count and commands of the selected rows. Render it only in selection mode. */
export function SelectionBar(): ReactNode {
  const core = useCore();
  const { selectedItems, extraCommands } = useSelectionStore();
  const items = [...(selectedItems?.values() ?? [])];
  const canDownload = useHasRemoteTracks() && items.some((item) => item.itemType === 'track');
  const allCommands = [...ITEM_COMMANDS, ...extraCommands, ...(canDownload ? [DOWNLOAD] : [])];
  const moreCommand = createMoreCommand(allCommands.slice(MAX_VISIBLE_COMMANDS));
  const commands = [...allCommands.slice(0, MAX_VISIBLE_COMMANDS), moreCommand];
  const selectAllItems = useMutation({ mutationFn: selectAll });

  function runCommand(command: ItemCommand): void {
    if (command !== moreCommand) endSelection();
    command.run(core, items);
  }

  return (
    <SelectionToolbar
      countLabel={`${formatInteger(items.length)} selected`}
      commands={commands}
      isDisabled={items.length === 0}
      onCommand={runCommand}
      onDone={endSelection}
    >
      <Button
        label="Select all"
        variant="text"
        size="small"
        isBusy={selectAllItems.isPending}
        onPress={selectAllItems.mutate}
        style={styles.selectAll}
      />
    </SelectionToolbar>
  );
}

const styles = StyleSheet.create({
  // Gives part of the button's padding to the count.
  selectAll: { marginHorizontal: -spacing.md },
});
