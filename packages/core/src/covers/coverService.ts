import pLimit from 'p-limit';
import type { CoreContext } from '../context';
import { buildInsert } from '../database';
import { TEMPORARY_DIRECTORY } from '../platform';
import { getThumbnailPath } from '../scanner';
import { findDominantColor } from './findDominantColor';

/** Native code shrinks the cover to this size, which leaves JavaScript a few milliseconds of work. */
const SAMPLE_SIZE_PX = 20;
const SAMPLE_PATH = `${TEMPORARY_DIRECTORY}/cover-sample.jpg`;
const MAX_SAMPLE_BYTES = 64 * 1024;

export interface CoverService {
  /**
   * Resolves with the cover's dominant color as "#rrggbb", or with null for a cover without color.
   * The first call for a cover computes and stores it.
   */
  getColor: (artworkPath: string) => Promise<string | null>;
}

interface ColorRow {
  color: string | null;
}

export function createCoverService({
  database,
  services: { fileStorage },
}: CoreContext): CoverService {
  // All computations use `SAMPLE_PATH`.
  const runSerially = pLimit(1);

  async function selectColor(artworkPath: string): Promise<ColorRow | undefined> {
    const sql = 'SELECT color FROM coverColors WHERE artworkPath = ?';
    const [row] = await database.query<ColorRow>(sql, [artworkPath]);
    return row;
  }

  async function computeColor(artworkPath: string): Promise<ColorRow> {
    await fileStorage.writeThumbnail(getThumbnailPath(artworkPath), SAMPLE_PATH, SAMPLE_SIZE_PX);
    const sample = await fileStorage.readRange(SAMPLE_PATH, 0, MAX_SAMPLE_BYTES);
    await fileStorage.deleteFile(SAMPLE_PATH);
    const color = findDominantColor(sample);
    await database.executeBatch([
      buildInsert('coverColors', { artworkPath, color }, 'ON CONFLICT DO NOTHING'),
    ]);
    return { color };
  }

  async function getColor(artworkPath: string): Promise<string | null> {
    const row = (await selectColor(artworkPath)) ?? (await runSerially(computeColor, artworkPath));
    return row.color;
  }

  return { getColor };
}
