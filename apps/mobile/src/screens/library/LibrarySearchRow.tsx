import type { ListQuery } from '@linnet/core/library';
import type { LibraryTab } from '@linnet/core/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { startTransition, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import { openOverlay } from '../../stores/overlayStore';
import { spacing } from '../../theme/tokens';
import { SortSheet } from './SortSheet';

export const SEARCH_ROW_HEIGHT = 48;

interface LibrarySearchRowProps {
  tab: LibraryTab;
  query: ListQuery;
  inputRef: Ref<TextInput>;
  onSearchTextChange: (searchText: string) => void;
}

/** The search field of a library tab, and its button for sorting and filtering. */
export function LibrarySearchRow({
  tab,
  query,
  inputRef,
  onSearchTextChange,
}: LibrarySearchRowProps): ReactNode {
  const [typedText, setTypedText] = useState(query.searchText);

  /** The field updates first, so that typing does not wait for the rows to render. */
  function changeSearchText(text: string): void {
    setTypedText(text);
    startTransition(() => onSearchTextChange(text));
  }

  return (
    <View style={styles.row}>
      <SearchField
        inputRef={inputRef}
        label={`Search ${tab}`}
        value={typedText}
        onChangeText={changeSearchText}
      />
      <IconButton
        icon={SlidersHorizontal}
        size={20}
        color={query.isOnDeviceOnly || query.isAlbumArtistOnly ? 'accentText' : 'textPrimary'}
        label="Sort and filter"
        onPress={() => openOverlay(<SortSheet tab={tab} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: SEARCH_ROW_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
  },
});
