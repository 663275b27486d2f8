import pLimit from 'p-limit';
import { runInBackground, type CoreContext } from '../context';
import { buildInsert } from '../database';
import { recoverWith } from '../errors';
import { TEMPORARY_DIRECTORY } from '../platform';
import { getThumbnailPath } from '../scanner';
import { findDominantColor } from './findDominantColor';

/** Native code shrinks the cover to this size, which leaves JavaScript a few milliseconds of work. */
const SAMPLE_SIZE_PX = 20;
const MAX_SAMPLE_BYTES = 64 * 1024;
/** A grid asks for dozens of colors in the commit that mounts it. */
const LOOKUP_CONCURRENCY = 4;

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
  events,
  services: { fileStorage },
}: CoreContext): CoverService {
  const unsavedColors = new Map<string, string | null>();
  const limitLookups = pLimit(LOOKUP_CONCURRENCY);
  let sampleCount = 0;

  async function selectColor(artworkPath: string): Promise<ColorRow | undefined> {
    const sql = 'SELECT color FROM coverColors WHERE artworkPath = ?';
    const [row] = await database.query<ColorRow>(sql, [artworkPath]);
    return row;
  }

  // Each sample has its own file, so an opened album does not wait behind the cards of a grid.
  async function computeColor(artworkPath: string): Promise<string | null> {
    const samplePath = `${TEMPORARY_DIRECTORY}/cover-sample-${++sampleCount}.jpg`;
    await fileStorage.writeThumbnail(getThumbnailPath(artworkPath), samplePath, SAMPLE_SIZE_PX);
    const sample = await fileStorage.readRange(samplePath, 0, MAX_SAMPLE_BYTES);
    await fileStorage.deleteFile(samplePath);
    return findDominantColor(sample);
  }

  /** Does not wait for the write queue, which a scan can hold. A failed write stays in memory. */
  function saveColor(artworkPath: string, color: string | null): void {
    unsavedColors.set(artworkPath, color);
    const write = database
      .executeBatch([buildInsert('coverColors', { artworkPath, color }, 'ON CONFLICT DO NOTHING')])
      .then(() => unsavedColors.delete(artworkPath))
      .catch(recoverWith(undefined));
    runInBackground({ events }, write);
  }

  async function getColor(artworkPath: string): Promise<string | null> {
    const unsavedColor = unsavedColors.get(artworkPath);
    if (unsavedColor !== undefined) return unsavedColor;
    const row = await limitLookups(selectColor, artworkPath);
    if (row) return row.color;
    const color = await computeColor(artworkPath);
    saveColor(artworkPath, color);
    return color;
  }

  return { getColor };
}
