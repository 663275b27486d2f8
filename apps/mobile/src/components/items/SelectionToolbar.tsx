import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import type { ItemCommand } from '../../stores/ItemCommand';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';

interface SelectionToolbarProps<Command> {
  countLabel: string;
  commands: Command[];
  isDisabled?: boolean;
  onCommand: (command: Command) => void;
  onDone: () => void;
  /** Shown before Done. */
  children?: ReactNode;
}

/** The floating bar of a selection of songs or of albums. */
export function SelectionToolbar<Command extends Omit<ItemCommand, 'run'>>({
  countLabel,
  commands,
  isDisabled,
  onCommand,
  onDone,
  children,
}: SelectionToolbarProps<Command>): ReactNode {
  const styles = useStyles();
  useAnnouncement(countLabel);
  useBackButton(onDone);

  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <View style={styles.header}>
        <Text variant="bodyStrong" isTabular style={styles.count}>
          {countLabel}
        </Text>
        {children}
        <Button label="Done" variant="text" size="small" onPress={onDone} />
      </View>
      <View style={styles.commands}>
        {commands.map((command) => (
          <ScalePressable
            key={command.label}
            aria-label={command.label}
            disabled={isDisabled}
            onPress={() => onCommand(command)}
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
  commands: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  command: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
}));
