import type { PreviewEntry, StationListPreview } from '@linnet/core/radio';
import { filterBySearchText } from '@linnet/core/text';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { joinDetails } from '../../components/items/itemLabels';
import { LanguageRow } from '../../components/LanguageRow';
import { LIST_WINDOW_PROPS } from '../../components/lists/listWindow';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { SearchField } from '../../components/ui/SearchField';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { formatCount, formatInteger } from '../../messages/formatValues';
import { decodeStationList } from '../../stores/stationImportStore';
import { useCore } from '../../stores/useCore';
import { sizes, spacing } from '../../theme/tokens';
import { ImportFileCard } from './ImportFileCard';
import { ImportFooter } from './ImportFooter';
import { ImportPreviewRow, isCheckable } from './ImportPreviewRow';
import { ListCaption } from './ListCaption';
import { NewNamesCard } from './NewNamesCard';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 20;

function isNewEntry(entry: PreviewEntry): boolean {
  return !entry.isAlreadyAdded;
}

function describePreview({ entries, unsupportedCount }: StationListPreview): string {
  return joinDetails([
    formatCount(entries.length, 'station'),
    unsupportedCount > 0 && `${formatInteger(unsupportedCount)} skipped (no http address)`,
  ]);
}

interface ImportPreviewProps {
  fileName: string;
  preview: StationListPreview;
}

export function ImportPreview({ fileName, preview }: ImportPreviewProps): ReactNode {
  const core = useCore();
  const { entries } = preview;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [checkedEntries, setCheckedEntries] = useState(() => new Set(entries.filter(isNewEntry)));
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const listedEntries = useMemo(
    () => filterBySearchText(entries, deferredSearchText),
    [entries, deferredSearchText],
  );
  const checkableEntries = useMemo(() => listedEntries.filter(isCheckable), [listedEntries]);
  const renamedEntries = useMemo(
    () => entries.filter((entry) => entry.previousName !== null),
    [entries],
  );
  const areAllChecked = checkableEntries.every((entry) => checkedEntries.has(entry));

  const setChecked = useCallback((changedEntries: PreviewEntry[], isChecked: boolean) => {
    setCheckedEntries((previousEntries) => {
      const nextEntries = new Set(previousEntries);
      for (const entry of changedEntries) {
        if (isChecked) nextEntries.add(entry);
        else nextEntries.delete(entry);
      }
      return nextEntries;
    });
  }, []);

  const scope = listedEntries.length === entries.length ? 'all' : 'matches';
  const toggleAllButton = {
    label: areAllChecked ? `Deselect ${scope}` : `Select ${scope}`,
    onPress: () => setChecked(checkableEntries, !areAllChecked),
  };

  return (
    <>
      {!isKeyboardVisible && (
        <ImportFileCard
          fileName={fileName}
          status={describePreview(preview)}
          footer={
            <LanguageRow
              encoding={preview.encoding}
              onChange={(encoding) =>
                decodeStationList(core, fileName, { bytes: preview.bytes, encoding })
              }
            />
          }
        />
      )}
      {entries.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.searchRow}>
          <SearchField label="Search this list" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <ListCaption
        text={`${formatInteger(checkedEntries.size)} selected`}
        button={checkableEntries.length > 0 ? toggleAllButton : null}
      />
      {listedEntries.length === 0 ? (
        <NoSearchResults subject="stations" searchText={deferredSearchText} />
      ) : (
        <FlatList
          {...LIST_WINDOW_PROPS}
          key={deferredSearchText}
          data={listedEntries}
          keyExtractor={(entry) => entry.urlKey}
          getItemLayout={(_, index) => ({ index, length: sizes.row, offset: index * sizes.row })}
          renderItem={({ item }) => (
            <ImportPreviewRow
              entry={item}
              isChecked={checkedEntries.has(item)}
              onCheckedChange={setChecked}
            />
          )}
          ListHeaderComponent={
            <NewNamesCard
              renamedEntries={renamedEntries}
              checkedEntries={checkedEntries}
              onCheckedChange={setChecked}
            />
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
      <ImportFooter checkedEntries={checkedEntries} isHidden={isKeyboardVisible} />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingHorizontal: spacing.page },
});
