import { useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from '../../components/ui/BackButton';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SearchField } from '../../components/ui/SearchField';
import type { RouteOf } from '../../navigation/routes';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { finishSearch } from './resultActions';
import { SearchOverviewList } from './SearchOverviewList';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactNode {
  const initialText = useRoute<RouteOf<'Search'>>().params?.searchText ?? '';
  const core = useCore();
  const [searchText, setSearchText] = useState(initialText);

  const header = (
    <>
      <BackButton />
      <SearchField
        label="Search your music"
        value={searchText}
        autoFocus={initialText === ''}
        onChangeText={setSearchText}
        onSubmitEditing={() => finishSearch(core, searchText)}
      />
    </>
  );
  return (
    <ScreenFrame header={header} headerStyle={styles.header}>
      <DeferredContent>
        {searchText.trim() === '' ? (
          <SearchSuggestions onSearch={setSearchText} />
        ) : (
          <SearchOverviewList searchText={searchText} />
        )}
      </DeferredContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.page },
});
