import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowPressable } from './RowPressable';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

export interface SheetAction {
  icon?: LucideIcon;
  label: string;
  /** An `ActionSheet` calls this after it starts to close. */
  onPress: () => void;
  isDestructive?: boolean;
  /** Set on every action of a sheet that chooses one option. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  artwork?: ReactNode;
  actions: SheetAction[];
  /** Called before whichever action is chosen. */
  onAction?: () => void;
}

export function ActionRow({
  icon,
  label,
  onPress,
  isDestructive,
  isSelected,
}: SheetAction): ReactNode {
  return (
    <RowPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.action}
    >
      {icon && (
        <IconTile icon={icon} size={34} tone={isDestructive ? 'error' : 'neutral'} isRound />
      )}
      <Text
        variant="bodyMedium"
        color={isDestructive ? 'errorText' : 'textPrimary'}
        style={styles.labels}
      >
        {label}
      </Text>
      {isSelected && <Icon icon={Check} color="accentText" />}
    </RowPressable>
  );
}

export function ActionSheet({
  title,
  subtitle,
  artwork,
  actions,
  onAction,
}: ActionSheetProps): ReactNode {
  const { close } = useOverlay();

  function runAction(action: SheetAction): void {
    close();
    onAction?.();
    action.onPress();
  }

  const header = (
    <View style={styles.header}>
      {artwork}
      <View style={styles.labels}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
  return (
    <Sheet title={title} header={header}>
      {actions.map((action) => (
        <ActionRow key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  action: { minHeight: 50, gap: spacing.md, paddingHorizontal: spacing.page },
});
