import type { CoreContext } from '../../context';
import { buildForEachChunk, buildInsert } from '../../database';
import { ALBUM_COLUMNS, IS_AUDIOBOOK, type Album } from '../../library';
import { DOWNLOADS_DIRECTORY, type SqlDatabase } from '../../platform';
import { assertPremium } from '../../premium';
import { selectCopies } from '../copies/copyRepository';
import type { DownloadService } from '../downloads/downloadService';
import {
  getCollectionColumns,
  type CollectionProgress,
  type KeepableCollection,
} from '../keep/KeepRule';
import { selectCollectionProgress, selectKeepRules } from '../keep/keepRuleRepository';
import type { KeepService } from '../keep/keepService';
import { rankTripAlbums, type TripAlbum, type TripCandidate } from './planTrip';

export const TRIP: KeepableCollection = { type: 'trip' };

export interface Trip extends CollectionProgress {
  albums: Album[];
  /** Every track arrived with its full length, and its file is on the phone now. */
  isVerified: boolean;
}

export interface TripProposal {
  rankedAlbums: TripAlbum[];
  availableBytes: number;
}

/** The trip is a kept collection, so `KeepService.releaseCollection(TRIP)` frees its space. */
export interface TripService {
  proposeAlbums: () => Promise<TripProposal>;
  /** Adds the albums to the trip, and downloads them. */
  fillTrip: (
    albumIds: readonly string[],
    options?: { isCellularAllowed: boolean },
  ) => Promise<void>;
  getTrip: () => Promise<Trip | null>;
}

/** Sums by file first, because the tracks of a CUE image share one. Audiobooks are left out. */
function selectCandidates(database: SqlDatabase): Promise<TripCandidate[]> {
  return database.query<TripCandidate>(
    `SELECT ${ALBUM_COLUMNS}, albums.addedAt, MAX(fileLastPlayedAt) AS lastPlayedAt,
      TOTAL(fileDurationMs) AS durationMs, TOTAL(fileBytes) AS remainingBytes,
      TOTAL(CASE WHEN albums.isFavorite THEN fileTrackCount ELSE fileFavoriteCount END) AS favoriteCount
    FROM (
      SELECT albumId, COUNT(*) AS fileTrackCount, TOTAL(isFavorite) AS fileFavoriteCount,
        TOTAL(durationMs) AS fileDurationMs, MAX(trackStats.lastPlayedAt) AS fileLastPlayedAt,
        fileSize * (sourceType = 'webdav' AND localCopyPath IS NULL) AS fileBytes,
        MAX(${IS_AUDIOBOOK}) AS isAudiobook
      FROM tracks LEFT JOIN trackStats ON trackStats.trackId = tracks.id
      WHERE +isInLibrary = 1 AND NOT missing GROUP BY fileId
    ) CROSS JOIN albums ON albums.id = albumId
    GROUP BY albums.id HAVING remainingBytes > 0 AND NOT MAX(isAudiobook)`,
  );
}

export function createTripService(
  context: CoreContext,
  downloads: DownloadService,
  keepRules: KeepService,
): TripService {
  const { database, services } = context;

  async function hasAllFiles(ruleId: number): Promise<boolean> {
    const files = await services.fileStorage.listFiles(DOWNLOADS_DIRECTORY);
    const storedPaths = new Set(files.map(({ name }) => `${DOWNLOADS_DIRECTORY}/${name}`));
    const copies = await selectCopies(database, {
      sql: 'fileId IN (SELECT fileId FROM keptFiles WHERE ruleId = ?)',
      parameters: [ruleId],
    });
    return copies.every(({ path }) => path !== null && storedPaths.has(path));
  }

  return {
    async proposeAlbums() {
      return {
        rankedAlbums: rankTripAlbums(await selectCandidates(database), Date.now()),
        availableBytes: await downloads.getAvailableBytes(),
      };
    },

    async fillTrip(albumIds, options) {
      assertPremium(context);
      await database.executeBatch([
        buildInsert('keepRules', { ...getCollectionColumns(TRIP) }, 'ON CONFLICT DO NOTHING'),
        ...buildForEachChunk(
          albumIds,
          (ids) => `INSERT OR IGNORE INTO tripAlbums (albumId, ruleId)
            SELECT albums.id, keepRules.id FROM albums, keepRules
            WHERE albums.id IN (${ids}) AND type = 'trip'`,
        ),
      ]);
      await keepRules.keepCollections([TRIP], options);
    },

    async getTrip() {
      const [rule] = await selectKeepRules(database, "type = 'trip'");
      if (!rule) return null;
      const progress = await selectCollectionProgress(database, TRIP);
      const albums = await database.query<Album>(
        `SELECT ${ALBUM_COLUMNS} FROM tripAlbums CROSS JOIN albums ON albums.id = albumId
        ORDER BY artistSortKey, titleSortKey`,
      );
      const isComplete = progress.downloadedCount === progress.trackCount;
      return { ...progress, albums, isVerified: isComplete && (await hasAllFiles(rule.id)) };
    },
  };
}
