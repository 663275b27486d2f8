import type { PageRange } from '../platform';

const MOSAIC_COVER_COUNT = 4;
/** Bounds the search for distinct covers in a long playlist. */
export const MOSAIC_RANGE: PageRange = { offset: 0, limit: 100 };

/** Joins the first distinct values of `artworkQuery`, which selects `artworkPath`. */
export function buildMosaicQuery(artworkQuery: string): string {
  return `SELECT group_concat(artworkPath) AS mosaic FROM (
    SELECT DISTINCT artworkPath FROM (${artworkQuery})
    WHERE artworkPath IS NOT NULL LIMIT ${MOSAIC_COVER_COUNT})`;
}

export function parseMosaic(mosaic: string | null | undefined): string[] {
  return mosaic?.split(',') ?? [];
}
