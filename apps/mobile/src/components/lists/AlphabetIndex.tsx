import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useBottomBarsInset } from '../../hooks/useContentBottomPadding';
import { useNativeUi } from '../../hooks/useNativeUi';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, shadows, spacing, typography } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** Digits sort before the Latin letters. Other scripts follow them, from "{", the code after "z". */
const SECTIONS = [
  { label: '#', sortKey: '' },
  ...Array.from('abcdefghijklmnopqrstuvwxyz', (letter) => ({
    label: letter.toUpperCase(),
    sortKey: letter,
  })),
  { label: '…', sortKey: '{' },
];
const MAX_LABEL_HEIGHT = 17;
const BUBBLE_SIZE = 56;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AlphabetIndexProps {
  isReversed: boolean;
  /** Receives the smallest sort key of the chosen section, and that of the next one from A to Z. */
  onSelect: (sortKey: string, nextSortKey: string | undefined) => void;
  /** The height that other views cover at the top of the parent. */
  topInset: number;
}

/** A strip of letters over the right edge of its parent. Touching or dragging chooses one. */
export function AlphabetIndex({ isReversed, onSelect, topInset }: AlphabetIndexProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomBarsInset();
  const { triggerHaptic } = useNativeUi();
  const [labelHeight, setLabelHeight] = useState(MAX_LABEL_HEIGHT);
  const [sectionIndex, setSectionIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const isCondensed = labelHeight < typography.label.lineHeight;
  const sections = isReversed ? [...SECTIONS].reverse() : SECTIONS;
  const currentLabel = sections[sectionIndex]?.label;

  function selectSection(index: number): void {
    const section = sections[index];
    if (!section || (isTouched && index === sectionIndex)) return;
    setSectionIndex(index);
    triggerHaptic();
    onSelect(section.sortKey, SECTIONS[SECTIONS.indexOf(section) + 1]?.sortKey);
  }

  function trackTouch({ y }: { y: number }): void {
    selectSection(Math.floor(y / labelHeight));
    setIsTouched(true);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: trackTouch,
    onUpdate: trackTouch,
    onFinalize: () => setIsTouched(false),
  });

  return (
    <View style={[styles.container, { top: topInset + spacing.sm, bottom }]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // VoiceOver cannot adjust a view whose `role` is "slider".
          accessibilityRole="adjustable"
          aria-label="Alphabet index"
          aria-valuetext={currentLabel}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectSection(sectionIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={(event) => setLabelHeight(event.nativeEvent.layout.height / SECTIONS.length)}
          style={styles.strip}
        >
          {sections.map(({ label }, index) => (
            <View key={label} style={styles.section}>
              <Text
                variant="label"
                color="accentText"
                allowFontScaling={false}
                style={styles.label}
              >
                {isCondensed && index % 2 === 0 ? '·' : label}
              </Text>
            </View>
          ))}
          {isTouched && (
            <View
              style={[styles.bubble, { top: (sectionIndex + 0.5) * labelHeight - BUBBLE_SIZE / 2 }]}
            >
              <Text variant="largeTitle" color="buttonText" allowFontScaling={false}>
                {currentLabel}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    position: 'absolute',
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  strip: {
    flex: 1,
    width: spacing.xl,
    maxHeight: SECTIONS.length * MAX_LABEL_HEIGHT,
    paddingLeft: spacing.xs,
  },
  section: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute' },
  bubble: {
    position: 'absolute',
    right: BUBBLE_SIZE,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.buttonBackground,
    boxShadow: shadows.floating,
  },
}));
