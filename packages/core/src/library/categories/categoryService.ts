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

/** `isOnDeviceOnly` excludes remote tracks that have no downloaded copy. */
export interface CategoryService {
  countCategories: (searchText: string, isOnDeviceOnly?: boolean) => Promise<number>;
  /** Lists by name. */
  listCategories: (
    searchText: string,
    range: PageRange,
    isOnDeviceOnly?: boolean,
  ) => Promise<Category[]>;
  /** Resolves with null when the category has no track in the library. Its totals are not filtered. */
  getCategory: (key: string, isOnDeviceOnly?: boolean) => Promise<CategoryDetail | null>;
  listReferences: (
    key: string,
    range: PageRange,
    isOnDeviceOnly?: boolean,
  ) => Promise<ItemReference[]>;
}

export function createCategoryService(
  { database }: CoreContext,
  schema: CategorySchema,
): CategoryService {
  return {
    countCategories: (searchText, isOnDeviceOnly) =>
      countListRows(database, defineCategoryList(schema, searchText, isOnDeviceOnly)),
    listCategories(searchText, range, isOnDeviceOnly) {
      const list = defineCategoryList(schema, searchText, isOnDeviceOnly);
      return selectListCategories(database, schema, list, range, isOnDeviceOnly);
    },
    getCategory: (key, isOnDeviceOnly) =>
      selectCategoryDetail(database, schema, key, isOnDeviceOnly),
    listReferences: (key, range, isOnDeviceOnly) =>
      selectListTrackReferences(
        database,
        defineCategoryTrackList(schema, key, isOnDeviceOnly),
        range,
      ),
  };
}
