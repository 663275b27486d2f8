import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../components/collections/SectionTitle';
import { Icon } from '../../components/ui/Icon';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';

interface RecentSearchesProps {
  searchTexts: string[];
  onSearch: (searchText: string) => void;
}

export function RecentSearches({ searchTexts, onSearch }: RecentSearchesProps): ReactNode {
  const { search } = useCore();
  const styles = useStyles();
  if (searchTexts.length === 0) return null;

  function deleteSearches(deletedTexts: string[]): void {
    search.deleteRecentSearches(deletedTexts).catch(showErrorToast);
  }

  return (
    <>
      <SectionTitle
        title="Recent searches"
        action={{ label: 'Clear', onPress: () => deleteSearches(searchTexts) }}
      />
      <View style={styles.chips}>
        {searchTexts.map((searchText) => (
          <View key={searchText} style={styles.chip}>
            <View style={styles.pill} />
            <ScalePressable
              aria-label={`Search for ${searchText}`}
              onPress={() => onSearch(searchText)}
              style={styles.label}
            >
              <Text variant="secondaryMedium" numberOfLines={1}>
                {searchText}
              </Text>
            </ScalePressable>
            <ScalePressable
              aria-label={`Remove ${searchText}`}
              onPress={() => deleteSearches([searchText])}
              hitSlop={{ right: spacing.sm }}
              style={styles.removeButton}
            >
              <Icon icon={X} size={14} color="textTertiary" />
            </ScalePressable>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  chip: { maxWidth: '100%', height: sizes.touchTarget, flexDirection: 'row' },
  // The chip looks 34 high inside its 44-high touch targets.
  pill: {
    position: 'absolute',
    top: 5,
    right: 0,
    bottom: 5,
    left: 0,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1, minWidth: sizes.touchTarget, justifyContent: 'center', paddingLeft: 14 },
  removeButton: {
    width: sizes.touchTarget - spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
