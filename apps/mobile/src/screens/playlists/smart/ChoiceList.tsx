import type { SmartField } from '@linnet/core/playlists';
import { filterBySearchText } from '@linnet/core/text';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FixedHeightList } from '../../../components/lists/FixedHeightList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { NoSearchResults } from '../../../components/ui/NoSearchResults';
import { QueryView } from '../../../components/ui/QueryView';
import { SearchField } from '../../../components/ui/SearchField';
import { sizes, spacing } from '../../../theme/tokens';
import { RULE_FIELDS } from './ruleFields';

interface ChoiceListProps<Choice> {
  field: SmartField;
  query: UseQueryResult<Choice[]>;
  /** Returns a `ListRow`. */
  renderChoice: (choice: Choice) => ReactNode;
}

/** The searchable values that the library has for `field`. It fills a tall sheet. */
export function ChoiceList<Choice extends { searchKey: string }>({
  field,
  query,
  renderChoice,
}: ChoiceListProps<Choice>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const { label, icon } = RULE_FIELDS[field];
  const subject = `${label.toLowerCase()}s`;

  function renderChoices(allChoices: Choice[]): ReactNode {
    if (allChoices.length === 0) {
      return (
        <EmptyState
          icon={icon}
          title={`No ${subject} yet`}
          message={`The ${subject} of the music that you add will be listed here.`}
        />
      );
    }
    const choices = filterBySearchText(allChoices, deferredText);
    if (choices.length === 0)
      return <NoSearchResults subject={subject} searchText={deferredText} />;
    return (
      <FixedHeightList
        key={deferredText}
        rowCount={choices.length}
        rowHeight={sizes.row}
        renderIndex={(index) => choices[index] && renderChoice(choices[index])}
      />
    );
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={`Search ${subject}`}
          value={searchText}
          onChangeText={setSearchText}
          isOnSurface
        />
      </View>
      <View style={styles.list}>
        <QueryView query={query}>{renderChoices}</QueryView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  list: { flex: 1 },
});
