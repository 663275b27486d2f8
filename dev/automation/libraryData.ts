import type { ItemReference } from '@linnet/core/context';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { SqlDatabase, SqlStatement, SqlValue } from '@linnet/core/platform';
import { EMPTY_TAGS, type AudioTags } from '@linnet/core/tags';
import type { Page } from 'playwright-core';
import { seedLibrary } from '../../bench/largeLibrary/seedLibrary';

function connectToDatabase(page: Page): SqlDatabase {
  return {
    query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      page.evaluate(
        async (query) =>
          (await window.linnet.services.openDatabase()).query<Row>(query.sql, query.parameters),
        { sql, parameters },
      ),
    // Playwright transfers one string much faster than thousands of values.
    executeBatch: (statements) =>
      page.evaluate(
        async (json) =>
          (await window.linnet.services.openDatabase()).executeBatch(
            JSON.parse(json) as SqlStatement[],
          ),
        JSON.stringify(statements),
      ),
  };
}

function reportTrackChanges(page: Page): Promise<void> {
  return page.evaluate(async () =>
    (await window.linnet.loadCore()).events.emit('dataChanged', 'tracks'),
  );
}

/** Adds tracks to the previewed phone. They have no audio files, so they do not play. */
export async function seedTracks(page: Page, tags: Partial<AudioTags>[]): Promise<void> {
  await seedLibrary(
    connectToDatabase(page),
    tags.map((trackTags) => ({ ...EMPTY_TAGS, ...trackTags })),
  );
  await reportTrackChanges(page);
}

export async function updateLibrary(page: Page, statements: string[]): Promise<void> {
  await connectToDatabase(page).executeBatch(statements.map((sql) => ({ sql })));
  await reportTrackChanges(page);
}

/** Resolves with the songs that match `searchText`, in title order. */
export function searchTracks(page: Page, searchText = ''): Promise<ItemReference[]> {
  return page.evaluate(
    async (query) => {
      const { library } = await window.linnet.loadCore();
      return library.listTrackReferences(query, {
        offset: 0,
        limit: await library.countTracks(query),
      });
    },
    { ...DEFAULT_LIST_QUERY, searchText },
  );
}

/** Resolves with the playlist's id. */
export function createPlaylist(page: Page, name: string, items: ItemReference[]): Promise<string> {
  return page.evaluate(
    async (playlist) =>
      (await window.linnet.loadCore()).playlists.createPlaylist(playlist.name, playlist.items),
    { name, items },
  );
}
