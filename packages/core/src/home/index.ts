export { createHomeService, type HomeService } from './homeService';
export { createSearchService, type SearchService } from './search/searchService';
