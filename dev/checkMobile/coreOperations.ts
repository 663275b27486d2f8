// Together, these reach every third-party dependency of core.
import { createCore } from '@linnet/core';
import type { PlatformServices } from '@linnet/core/platform';

export { decodeText } from '@linnet/core/text';
export { parseHttpUrl } from '@linnet/core/text';
export { parseMultistatus } from '../../packages/core/src/sources/webdav/protocol/parseMultistatus';

export async function scanDirectory(services: PlatformServices, bookmark: string): Promise<object> {
  const core = await createCore(services);
  const { addedCount, interruption } = await core.roots.addFolder({ bookmark });
  if (addedCount === 0) throw new Error(`the scan of ${bookmark} added no track`);
  const database = await services.openDatabase();
  const tracks = await database.query<{ artworkPath: string | null }>(
    `SELECT path, contentHash, title, artist, durationMs, artworkPath, audioKey, searchKey
    FROM tracks JOIN files ON files.id = fileId ORDER BY path`,
  );
  const artworkPaths = new Set(tracks.flatMap(({ artworkPath }) => artworkPath ?? []));
  const coverColors = await Promise.all([...artworkPaths].map(core.covers.getColor));
  return { addedCount, interruption, tracks, coverColors };
}
