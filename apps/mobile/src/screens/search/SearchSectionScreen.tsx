import type { SearchResult } from '@linnet/core/home';
import type { PlayableList } from '@linnet/core/items';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PlayButtons } from '../../components/items/PlayButtons';
import { PagedList } from '../../components/lists/PagedList';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { formatCount } from '../../messages/formatValues';
import type { RouteOf, StackParams } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { usePagedRows, type PagedRows } from '../../stores/usePagedRows';
import { listResultItems } from './resultActions';
import { ResultRow } from './ResultRow';
import { getSectionTitle } from './sectionLabels';

type SectionParams = StackParams['SearchSection'];

function ResultList({
  section,
  searchText,
  rows,
}: SectionParams & { rows: PagedRows<SearchResult> }): ReactNode {
  const { playback } = useCore();
  const list: PlayableList = {
    title: 'Search',
    itemCount: rows.rowCount,
    loadItems: (range) => rows.source.loadRows(range).then(listResultItems),
  };
  useSelectionSource(list);

  return (
    <PagedList
      rows={rows}
      header={
        section === 'tracks' && (
          <PlayButtons list={list} caption={formatCount(rows.rowCount, 'song')} />
        )
      }
      renderRow={(result, index) => (
        <ResultRow
          result={result}
          searchText={searchText}
          onPlayItem={(item) => playback.playListFrom(list, index, item)}
        />
      )}
    />
  );
}

/** All results of one section. */
export function SearchSectionScreen(): ReactNode {
  const { section, searchText } = useRoute<RouteOf<'SearchSection'>>().params;
  const { search } = useCore();
  const title = getSectionTitle(section);
  const query = usePagedRows({
    key: ['searchSection', section, searchText],
    topics: ['tracks', 'playlists', 'stations'],
    countRows: () => search.countResults(section, searchText),
    loadRows: (range) => search.listResults(section, searchText, range),
  });

  return (
    <Screen title={`“${searchText.trim()}” in ${title}`}>
      <QueryView query={query}>
        {(rows) =>
          rows.rowCount > 0 ? (
            <ResultList section={section} searchText={searchText} rows={rows} />
          ) : (
            <NoSearchResults subject={title.toLowerCase()} searchText={searchText} />
          )
        }
      </QueryView>
    </Screen>
  );
}
