import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import type { LabeledAction } from '../../navigation/screenActions';
import { usePalette } from '../../theme/ThemeContext';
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

/** Covers the page padding, so it fades only a path that overflows. */
function EdgeFade({ side }: { side: 'left' | 'right' }): ReactNode {
  const { LinearGradient } = useNativeUi();
  const { background } = usePalette();
  const edgeX = side === 'left' ? 0 : 1;
  return (
    <View style={[styles.fade, { [side]: 0 }]}>
      <LinearGradient
        colors={[background, `${background}00`]}
        locations={[0.25, 1]}
        start={{ x: edgeX, y: 0 }}
        end={{ x: 1 - edgeX, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function Breadcrumb({ icon, ancestors, currentLabel }: BreadcrumbProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const showLastSegment = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <View>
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
        <Text
          variant="secondaryMedium"
          color="textSecondary"
          numberOfLines={1}
          style={styles.label}
        >
          {currentLabel}
        </Text>
      </ScrollView>
      <EdgeFade side="left" />
      <EdgeFade side="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { height: sizes.touchTarget, alignItems: 'center', paddingHorizontal: spacing.page },
  fade: { position: 'absolute', top: 0, bottom: 0, width: spacing.page, pointerEvents: 'none' },
  link: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  label: { maxWidth: 220, paddingHorizontal: 6 },
});
