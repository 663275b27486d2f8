import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { ChipFrame } from './ChipFrame';
import { Icon } from './Icon';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  onRemove: () => void;
}

/** Names an active filter. A tap turns it off. */
export function FilterChip({ label, onRemove }: FilterChipProps): ReactNode {
  const styles = useStyles();
  return (
    <ChipFrame
      aria-label={`${label}, remove filter`}
      onPress={() => onRemove()}
      pillStyle={styles.pill}
    >
      <Text variant="secondaryStrong" color="accentText">
        {label}
      </Text>
      <Icon icon={X} size={14} color="accentText" />
    </ChipFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pill: { paddingLeft: spacing.md, paddingRight: spacing.sm, backgroundColor: palette.tint },
}));
