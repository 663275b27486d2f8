import { useState, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { DISABLED_OPACITY, sizes, spacing } from '../../theme/tokens';
import { joinDetails, splitRowTitle } from '../items/itemLabels';
import { Text } from './Text';

interface ListRowProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  /** Content at the end of the pressable area. */
  trailing?: ReactNode;
  /** Controls beside the pressable area, where a screen reader can reach them. */
  buttons?: ReactNode;
  isHighlighted?: boolean;
  isDimmed?: boolean;
}

/** The 64-high row of every list. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  buttons,
  isHighlighted,
  isDimmed,
  onLongPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const titleColor = isHighlighted ? 'accentText' : 'textPrimary';
  const { shortTitle, workTitle } = splitRowTitle(title);
  const details = joinDetails([workTitle, subtitle]);

  function handleLongPress(event: GestureResponderEvent): void {
    setIsPressed(false);
    onLongPress?.(event);
  }

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted, isPressed && styles.pressed]}>
      <Pressable
        role="button"
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        onLongPress={onLongPress && handleLongPress}
        style={[styles.content, !buttons && styles.contentWithoutButtons]}
        {...pressableProps}
      >
        {isDimmed ? <View style={styles.dimmed}>{leading}</View> : leading}
        <View style={styles.labels}>
          <Text
            variant="bodyMedium"
            color={isDimmed ? 'textTertiary' : titleColor}
            numberOfLines={1}
          >
            {shortTitle}
          </Text>
          {details !== '' && (
            <Text
              variant="secondary"
              color={isDimmed ? 'textTertiary' : 'textSecondary'}
              numberOfLines={1}
            >
              {details}
            </Text>
          )}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </Pressable>
      {buttons}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { height: sizes.row, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  highlighted: { backgroundColor: palette.tint },
  pressed: { backgroundColor: palette.pressed },
  content: {
    flex: 1,
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.page,
  },
  contentWithoutButtons: { paddingRight: spacing.md },
  dimmed: { opacity: DISABLED_OPACITY },
  labels: { flex: 1, gap: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
