import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { formatInteger } from '../../messages/formatValues';
import type { ItemCommand } from '../../stores/ItemCommand';
import { endSelection, selectAll, useSelectionStore } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useHasRemoteTracks } from '../../stores/useHasRemoteTracks';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';
import { DOWNLOAD, ITEM_COMMANDS } from './itemCommands';
import { createMoreCommand } from './selectionMenu';

/** With More, this many fit the narrowest phone. */
const MAX_VISIBLE_COMMANDS = 4;

/** The count and commands of the selected rows. Render it only in selection mode. */
export function SelectionBar(): ReactNode {
  const core = useCore();
  const styles = useStyles();
  const { selectedItems, extraCommands } = useSelectionStore();
  const items = [...(selectedItems?.values() ?? [])];
  const canDownload = useHasRemoteTracks() && items.some((item) => item.itemType === 'track');
  const allCommands = [...ITEM_COMMANDS, ...extraCommands, ...(canDownload ? [DOWNLOAD] : [])];
  const moreCommand = createMoreCommand(allCommands.slice(MAX_VISIBLE_COMMANDS));
  const commands = [...allCommands.slice(0, MAX_VISIBLE_COMMANDS), moreCommand];
  const selectAllItems = useMutation({ mutationFn: selectAll });
  const countLabel = `${formatInteger(items.length)} selected`;
  useAnnouncement(countLabel);
  useBackButton(endSelection);

  function runCommand(command: ItemCommand): void {
    if (command !== moreCommand) endSelection();
    command.run(core, items);
  }

  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <View style={styles.header}>
        <Text variant="bodyStrong" isTabular style={styles.count}>
          {countLabel}
        </Text>
        <Button
          label="Select all"
          variant="text"
          size="small"
          isBusy={selectAllItems.isPending}
          onPress={selectAllItems.mutate}
          style={styles.selectAll}
        />
        <Button label="Done" variant="text" size="small" onPress={endSelection} />
      </View>
      <View style={styles.commands}>
        {commands.map((command) => (
          <ScalePressable
            key={command.label}
            aria-label={command.label}
            disabled={items.length === 0}
            onPress={() => runCommand(command)}
            style={styles.command}
          >
            <Icon icon={command.icon} size={22} />
            <Text variant="label" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
              {command.shortLabel ?? command.label}
            </Text>
          </ScalePressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    marginBottom: sizes.miniPlayerGap,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  count: { flex: 1 },
  // Gives part of the button's padding to the count.
  selectAll: { marginHorizontal: -spacing.md },
  commands: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  command: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
}));
