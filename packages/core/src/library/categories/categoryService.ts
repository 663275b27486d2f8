import type { CoreContext, ItemReference } from '../../context';
import { countListRows } from '../../database';
import type { PageRange } from '../../platform';
import { selectListTrackReferences } from '../tracks/trackListRepository';
import type { Category, CategoryDetail, CategorySchema } from './Category';
import {
  defineCategoryList,
  defineCategoryTrackList,
  selectCategoryDetail,
  selectListCategories,
} from './categoryRepository';

export interface CategoryService {
  countCategories: (searchText: string) => Promise<number>;
  /** Lists by name. */
  listCategories: (searchText: string, range: PageRange) => Promise<Category[]>;
  /** Resolves with null when the category has no track in the library. */
  getCategory: (key: string) => Promise<CategoryDetail | null>;
  listReferences: (key: string, range: PageRange) => Promise<ItemReference[]>;
}

export function createCategoryService(
  { database }: CoreContext,
  schema: CategorySchema,
): CategoryService {
  return {
    countCategories: (searchText) =>
      countListRows(database, defineCategoryList(schema, searchText)),
    listCategories: (searchText, range) =>
      selectListCategories(database, schema, defineCategoryList(schema, searchText), range),
    getCategory: (key) => selectCategoryDetail(database, schema, key),
    listReferences: (key, range) =>
      selectListTrackReferences(database, defineCategoryTrackList(schema, key), range),
  };
}
