import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import type { RouteOf } from '../../navigation/routes';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { finishSearch } from './resultActions';
import { SearchOverviewList } from './SearchOverviewList';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactNode {
  const initialText = useRoute<RouteOf<'Search'>>().params?.searchText ?? '';
  const core = useCore();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [searchText, setSearchText] = useState(initialText);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} size={26} label="Back" onPress={() => navigation.goBack()} />
        <SearchField
          label="Search your music"
          value={searchText}
          autoFocus={initialText === ''}
          onChangeText={setSearchText}
          onSubmitEditing={() => finishSearch(core, searchText)}
        />
      </View>
      <DeferredContent>
        {searchText.trim() === '' ? (
          <SearchSuggestions onSearch={setSearchText} />
        ) : (
          <SearchOverviewList searchText={searchText} />
        )}
      </DeferredContent>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.page,
  },
}));
