export type { RailName } from './albumRails';
export {
  createHomeService,
  getHomeContentKey,
  type HomeContent,
  type HomeService,
} from './homeService';
export type { Mix, MixCover, MixSuggestion } from './mixes/Mix';
export type { SearchResult, SearchSection, SectionPreview } from './search/SearchResult';
export { createSearchService, type SearchService } from './search/searchService';
