import type { SqlDatabase } from '../../platform';
import { mapInChunks } from '../../scheduling';
import { createSearchKey } from '../../text';
import { selectAllPages } from '../selectAllPages';
import { CREDIT_TABLES } from './smartConditions';
import type { NameField, RuleDirectory } from './SmartRules';

export interface NameChoice {
  name: string;
  searchKey: string;
}

export interface DirectoryChoice extends RuleDirectory {
  searchKey: string;
}

/** Returns the values of `field` that the library has, in alphabetical order. */
export function selectNameChoices(database: SqlDatabase, field: NameField): Promise<NameChoice[]> {
  if (field === 'format') {
    return database.query<NameChoice>(
      'SELECT DISTINCT format AS name, lower(format) AS searchKey FROM tracks ORDER BY searchKey',
    );
  }
  const { table, key, links } = CREDIT_TABLES[field];
  return selectAllPages<NameChoice>(({ limit, offset }) =>
    database.query(
      `SELECT name, searchKey FROM ${table} AS choices
       WHERE EXISTS (SELECT 1 FROM ${links} AND ${key} = choices.${key})
       ORDER BY sortKey, ${key} LIMIT ? OFFSET ?`,
      [limit, offset],
    ),
  );
}

/** Returns the directories of each folder and server. A directory precedes its descendants. */
export async function selectDirectoryChoices(database: SqlDatabase): Promise<DirectoryChoice[]> {
  const directories = await selectAllPages<RuleDirectory>(({ limit, offset }) =>
    database.query(
      `SELECT sourceId, sources.name AS sourceName, path
       FROM directories JOIN sources ON sources.id = sourceId
       WHERE type != 'imported' AND NOT isRemoved
       ORDER BY sourceName, sourceId, lower(replace(path, '/', char(9))), path LIMIT ? OFFSET ?`,
      [limit, offset],
    ),
  );
  return mapInChunks(directories, (directory) => ({
    ...directory,
    searchKey: createSearchKey([directory.sourceName, ...directory.path.split('/')]),
  }));
}
