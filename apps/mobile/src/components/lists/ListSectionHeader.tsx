import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

const TITLE_HEIGHT = 44;
const HEADLINE_HEIGHT = 56;
/** Two lines at this scale fill `HEADLINE_HEIGHT`. */
const MAX_HEADLINE_SCALE = 1.3;

/** Stands above the row at `startIndex`. Without any text, it is a gap that ends a group of rows. */
export interface ListSection {
  startIndex: number;
  /** A short label such as "Disc 2". */
  title?: string;
  /** Up to two lines below `title`, such as the name of a work. */
  headline?: string;
}

export function getSectionHeight({ title, headline }: ListSection): number {
  if (headline === undefined) return title === undefined ? spacing.lg : TITLE_HEIGHT;
  return HEADLINE_HEIGHT + (title === undefined ? 0 : spacing.xl);
}

export function ListSectionHeader({ section }: { section: ListSection }): ReactNode {
  return (
    <View style={[styles.header, { height: getSectionHeight(section) }]}>
      {section.title !== undefined && (
        <Text role="heading" variant="secondaryStrong" color="textSecondary">
          {section.title}
        </Text>
      )}
      {section.headline !== undefined && (
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
        >
          {section.headline}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.xs,
  },
});
