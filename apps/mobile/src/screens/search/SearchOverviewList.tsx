import type { SearchResult, SearchSection, SectionPreview } from '@linnet/core/home';
import { createPlayableList, type LibraryItem } from '@linnet/core/items';
import { Fragment, memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SectionTitle } from '../../components/collections/SectionTitle';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { QueryView } from '../../components/ui/QueryView';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { openScreen } from '../../navigation/openScreen';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { BestMatchCard } from './BestMatchCard';
import { finishSearch, listResultItems } from './resultActions';
import { ResultRow } from './ResultRow';
import { getSectionTitle } from './sectionLabels';

interface SectionsProps {
  searchText: string;
  bestMatch: SearchResult;
  previews: SectionPreview[];
}

/** Memoized, so that a keystroke does not render the previous results again. */
const Sections = memo(function Sections({
  searchText,
  bestMatch,
  previews,
}: SectionsProps): ReactNode {
  const core = useCore();
  const paddingBottom = useContentBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  const items = listResultItems([bestMatch, ...previews.flatMap(({ results }) => results)]);
  useSelectionSource(createPlayableList('Search', items), [], searchText);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [searchText]);

  /** The queue holds the listed songs, or the listed stations. */
  function playItem(item: LibraryItem): void {
    const queueItems = items.filter(({ itemType }) => itemType === item.itemType);
    core.playback.playListFrom(createPlayableList('Search', queueItems), queueItems.indexOf(item));
  }

  function openSection(section: SearchSection): void {
    finishSearch(core, searchText);
    openScreen('SearchSection', { section, searchText });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    >
      <BestMatchCard result={bestMatch} searchText={searchText} onPlayItem={playItem} />
      {previews.map(({ section, results, hasMore }) => (
        <Fragment key={section}>
          <SectionTitle
            title={getSectionTitle(section)}
            action={hasMore ? { label: 'See all', onPress: () => openSection(section) } : undefined}
          />
          {results.map((result) => (
            <ResultRow
              key={result.id}
              result={result}
              searchText={searchText}
              onPlayItem={playItem}
            />
          ))}
        </Fragment>
      ))}
    </ScrollView>
  );
});

/** The best match, then the first results of each section. */
export function SearchOverviewList({ searchText }: { searchText: string }): ReactNode {
  const { search } = useCore();
  const query = useCoreQuery({
    key: ['search', searchText],
    topics: ['tracks', 'playlists', 'stations'],
    // The previous results stay on screen while the next ones load, so they carry their own text.
    load: async () => ({ ...(await search.searchEverything(searchText)), searchText }),
  });

  return (
    <DeferredContent>
      <QueryView query={query}>
        {({ bestMatch, ...overview }) =>
          bestMatch ? (
            <Sections {...overview} bestMatch={bestMatch} />
          ) : (
            <NoSearchResults subject="titles or names" searchText={overview.searchText} />
          )
        }
      </QueryView>
    </DeferredContent>
  );
}
