import { getParentLocation, type SourceLocation, type WebDavServer } from '@linnet/core/sources';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Server from 'lucide-react-native/icons/server';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { RowPressable } from '../../../components/ui/RowPressable';
import { Text } from '../../../components/ui/Text';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { formatServerAddress, getDirectoryTitle } from '../serverLabels';
import { useOpenDirectory } from './useOpenDirectory';

/** Returns the ancestors of `location`, from the top directory down. */
function listAncestors(location: SourceLocation): SourceLocation[] {
  if (location.path === '') return [];
  const parent = getParentLocation(location);
  return [...listAncestors(parent), parent];
}

interface BreadcrumbProps {
  server: WebDavServer;
  location: SourceLocation;
}

export function Breadcrumb({ server, location }: BreadcrumbProps): ReactNode {
  const openDirectory = useOpenDirectory(server.id);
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
      <Icon icon={Server} size={15} color="textSecondary" />
      {listAncestors(location).map((ancestor) => (
        <Fragment key={ancestor.path}>
          <RowPressable role="link" onPress={() => openDirectory(ancestor)} style={styles.link}>
            <Text
              variant="secondaryStrong"
              color="accentText"
              numberOfLines={1}
              style={styles.label}
            >
              {getDirectoryTitle(server, ancestor.path)}
            </Text>
          </RowPressable>
          <Icon icon={ChevronRight} size={14} color="textTertiary" />
        </Fragment>
      ))}
      <Text variant="secondaryMedium" color="textSecondary" numberOfLines={1} style={styles.label}>
        {location.path === ''
          ? formatServerAddress(server)
          : getDirectoryTitle(server, location.path)}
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
