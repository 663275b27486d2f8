import pLimit from 'p-limit';
import type { CoreContext } from '../../context';
import { countRows } from '../../database';
import { rankName, selectRankedRows } from '../../library';
import type { PageRange } from '../../platform';
import { groupByKey } from '../../scheduling';
import { splitSearchTerms } from '../../text';
import {
  deleteRecentSearches,
  insertRecentSearch,
  selectRecentSearches,
} from './recentSearchRepository';
import {
  SEARCH_SECTIONS,
  type SearchOverview,
  type SearchResult,
  type SearchSection,
} from './SearchResult';
import { SECTION_QUERIES } from './sectionQueries';

/** Keeps SQLite busy, without building and sending every section's queries in one step. */
const SECTION_CONCURRENCY = 3;
const PREVIEW_LENGTH = 4;
/** One more row can be the best match, and one more shows that the section continues. */
const PREVIEW_RANGE = { offset: 0, limit: PREVIEW_LENGTH + 2 };

/** Searches the whole library, the playlists and the stations. Every list has its best match first. */
export interface SearchService {
  searchEverything: (searchText: string) => Promise<SearchOverview>;
  countResults: (section: SearchSection, searchText: string) => Promise<number>;
  listResults: (
    section: SearchSection,
    searchText: string,
    range: PageRange,
  ) => Promise<SearchResult[]>;
  /** Resolves with the last ten saved searches, newest first. */
  listRecentSearches: () => Promise<string[]>;
  saveRecentSearch: (searchText: string) => Promise<void>;
  deleteRecentSearches: (searchTexts: readonly string[]) => Promise<void>;
}

function createOverview(results: SearchResult[], searchText: string): SearchOverview {
  // Equal ranks keep the order of `SEARCH_SECTIONS`, and the order within each section.
  const [bestMatch = null, ...otherResults] = results
    .map((result, index) => ({ result, index, rank: rankName(result.name, searchText) }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ result }) => result);
  const previews = [...groupByKey(otherResults, ({ section }) => section)].map(
    ([section, group]) => ({
      section,
      results: group.slice(0, PREVIEW_LENGTH),
      hasMore: group.length > PREVIEW_LENGTH,
    }),
  );
  return { bestMatch, previews };
}

export function createSearchService({ database }: CoreContext): SearchService {
  const listResults: SearchService['listResults'] = (section, searchText, range) => {
    const { defineMatches, selectResults } = SECTION_QUERIES[section];
    return selectRankedRows(
      database,
      { list: defineMatches(searchText), searchText, range },
      selectResults,
    );
  };

  return {
    async searchEverything(searchText) {
      const sections = splitSearchTerms(searchText).length > 0 ? SEARCH_SECTIONS : [];
      const pages = await pLimit(SECTION_CONCURRENCY).map(sections, (section) =>
        listResults(section, searchText, PREVIEW_RANGE),
      );
      return createOverview(pages.flat(), searchText);
    },
    countResults(section, searchText) {
      const { from, condition } = SECTION_QUERIES[section].defineMatches(searchText);
      return countRows(database, from, condition);
    },
    listResults,
    listRecentSearches: () => selectRecentSearches(database),
    saveRecentSearch: (searchText) => insertRecentSearch(database, searchText),
    deleteRecentSearches: (searchTexts) => deleteRecentSearches(database, searchTexts),
  };
}
