import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { LabeledAction } from '../../navigation/screenActions';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { RowPressable } from './RowPressable';
import { Text } from './Text';

interface BreadcrumbProps {
  icon: LucideIcon;
  /** From the top directory down. */
  ancestors: LabeledAction[];
  currentLabel: string;
}

export function Breadcrumb({ icon, ancestors, currentLabel }: BreadcrumbProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const showLastSegment = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollRef}
      role="navigation"
      aria-label="Path"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={showLastSegment}
      onContentSizeChange={showLastSegment}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <Icon icon={icon} size={15} color="textSecondary" />
      {ancestors.map(({ label, onPress }, depth) => (
        <Fragment key={depth}>
          <RowPressable role="link" onPress={() => onPress()} style={styles.link}>
            <Text
              variant="secondaryStrong"
              color="accentText"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          </RowPressable>
          <Icon icon={ChevronRight} size={14} color="textTertiary" />
        </Fragment>
      ))}
      <Text variant="secondaryMedium" color="textSecondary" numberOfLines={1} style={styles.label}>
        {currentLabel}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { height: sizes.touchTarget, alignItems: 'center', paddingHorizontal: spacing.page },
  link: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  label: { maxWidth: 220, paddingHorizontal: 6 },
});
