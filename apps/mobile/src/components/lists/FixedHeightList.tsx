import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, VirtualizedList, type ScrollViewProps } from 'react-native';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { LIST_WINDOW_PROPS, SCROLL_THROTTLE_MS } from './listWindow';

const SECTION_HEADER_HEIGHT = 44;

export interface ListHandle {
  scrollToTop: (options?: { animated: boolean }) => void;
  scrollToIndex: (index: number) => void;
}

export interface ListOptions extends Pick<ScrollViewProps, 'onScroll' | 'refreshControl'> {
  ref?: Ref<ListHandle>;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Each title is shown above the row at `startIndex`. */
  sections?: { title: string; startIndex: number }[];
  /** Keeps the rows clear of an alphabet index. */
  paddingRight?: number;
}

interface FixedHeightListProps extends ListOptions {
  rowCount: number;
  rowHeight: number;
  renderIndex: (index: number) => ReactNode;
}

/** A list whose cost does not depend on its length: it holds no array of all rows. */
export function FixedHeightList({
  ref,
  header,
  sections = [],
  paddingRight,
  rowCount,
  rowHeight,
  renderIndex,
  ...scrollProps
}: FixedHeightListProps): ReactNode {
  const paddingBottom = useContentBottomPadding();
  const listRef = useRef<VirtualizedList<number>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);

  function getOffset(index: number): number {
    const sectionCount = sections.filter(({ startIndex }) => startIndex < index).length;
    return headerHeight + index * rowHeight + sectionCount * SECTION_HEADER_HEIGHT;
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: (options) => listRef.current?.scrollToOffset({ offset: 0, ...options }),
    scrollToIndex: (index) =>
      listRef.current?.scrollToOffset({
        offset: index === 0 ? 0 : getOffset(index),
        animated: false,
      }),
  }));

  return (
    <VirtualizedList<number>
      {...LIST_WINDOW_PROPS}
      {...scrollProps}
      ref={listRef}
      data={{ rowCount }}
      getItemCount={() => rowCount}
      getItem={(_, index) => index}
      getItemLayout={(_, index) => ({
        index,
        offset: getOffset(index),
        length: getOffset(index + 1) - getOffset(index),
      })}
      keyExtractor={String}
      renderItem={({ index }) => {
        const section = sections.find(({ startIndex }) => startIndex === index);
        return (
          <>
            {section && (
              <View style={styles.sectionHeader}>
                <Text role="heading" variant="secondaryStrong" color="textSecondary">
                  {section.title}
                </Text>
              </View>
            )}
            {renderIndex(index)}
          </>
        );
      }}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom, paddingRight }}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    height: SECTION_HEADER_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
  },
});
