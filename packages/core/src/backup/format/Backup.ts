// The file format, which docs/backup-format.md describes. An optional field needs no new version.

import * as v from 'valibot';
import { SMART_RULES_SCHEMA, truncatePlaylistName } from '../../playlists';
import { createStationDraft } from '../../radio';
import { MAX_SERVER_ADDRESSES, parseServerAddress } from '../../sources';
import { SETTINGS_SCHEMA } from './settingsSchema';

export const BACKUP_FORMAT = 'linnet-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

const COUNT = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
/** Refers to an element of the list that the field is named after. */
const INDEX = COUNT;
const NUMBER = v.pipe(v.number(), v.finite());
const TIME = v.pipe(v.string(), v.isoTimestamp());
const TAG = v.nullable(v.string());

const SERVER_SCHEMA = v.object({
  username: v.string(),
  endpoints: v.pipe(
    v.array(
      v.object({
        baseUrl: v.pipe(
          v.string(),
          v.check((url) => parseServerAddress(url) !== null),
        ),
        authScheme: v.picklist(['basic', 'digest']),
      }),
    ),
    v.nonEmpty(),
    v.maxLength(MAX_SERVER_ADDRESSES),
  ),
  roots: v.array(v.object({ path: v.string(), documentId: v.nullable(v.string()) })),
});

const SOURCE_SCHEMA = v.object({
  type: v.picklist(['imported', 'folder', 'webdav']),
  name: v.string(),
  // Also null for a server that was removed, but still has favorites or playlist tracks.
  server: v.nullable(SERVER_SCHEMA),
});

export const TRACK_SCHEMA = v.object({
  tags: v.object({
    title: TAG,
    artist: TAG,
    albumTitle: TAG,
    albumArtist: TAG,
    year: v.nullable(NUMBER),
    discNo: v.nullable(NUMBER),
    trackNo: v.nullable(NUMBER),
  }),
  durationMs: NUMBER,
  // One file is enough, because the files of a track match each other.
  file: v.object({
    source: INDEX,
    path: v.string(),
    fileSize: NUMBER,
    modifiedAt: v.string(),
    contentHash: v.string(),
    audioKey: v.nullable(v.string()),
    // Present for a CUE track.
    startSample: v.optional(COUNT),
  }),
  isFavorite: v.boolean(),
  playCount: COUNT,
  lastPlayedAt: v.nullable(TIME),
  resumePositionMs: v.nullable(NUMBER),
});

export const STATION_SCHEMA = v.object({
  name: v.string(),
  url: v.pipe(
    v.string(),
    v.check((url) => createStationDraft({ name: '', url }) !== null),
  ),
  kind: v.picklist(['hls', 'http', 'unknown']),
  isPlaylist: v.boolean(),
  isFavorite: v.boolean(),
});

const ITEM_SCHEMA = v.union([v.object({ track: INDEX }), v.object({ station: INDEX })]);
const UNRESOLVED_ENTRY_SCHEMA = v.object({
  location: v.string(),
  title: v.string(),
  durationMs: v.nullable(NUMBER),
});

export const ENTRY_SCHEMA = v.union([...ITEM_SCHEMA.options, UNRESOLVED_ENTRY_SCHEMA]);

export const PLAYLIST_SCHEMA = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((name) => truncatePlaylistName(name) === name),
  ),
  createdAt: TIME,
  updatedAt: TIME,
  smartRules: v.nullable(SMART_RULES_SCHEMA),
  entries: v.array(ENTRY_SCHEMA),
});

const PLAYLIST_FILE_SCHEMA = v.object({ path: v.string(), checksum: NUMBER });

const DOWNLOAD_RULE_SCHEMA = v.variant('type', [
  v.object({ type: v.literal('favorites') }),
  v.object({ type: v.picklist(['artist', 'composer', 'genre']), name: v.string() }),
  v.object({ type: v.literal('album'), album: INDEX }),
  v.object({ type: v.literal('playlist'), playlist: INDEX }),
  v.object({ type: v.literal('playlistFile'), name: v.string(), ...PLAYLIST_FILE_SCHEMA.entries }),
  v.object({ type: v.literal('directory'), source: INDEX, path: v.string() }),
]);

export const BACKUP_SCHEMA = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: TIME,
  settings: SETTINGS_SCHEMA,
  sources: v.array(SOURCE_SCHEMA),
  tracks: v.array(TRACK_SCHEMA),
  stations: v.array(STATION_SCHEMA),
  albums: v.array(v.object({ tracks: v.array(INDEX), isFavorite: v.boolean() })),
  favoriteArtists: v.array(v.string()),
  playlists: v.array(PLAYLIST_SCHEMA),
  unfollowedPlaylistFiles: v.array(PLAYLIST_FILE_SCHEMA),
  history: v.array(v.object({ item: ITEM_SCHEMA, playedAt: TIME })),
  downloadRules: v.array(DOWNLOAD_RULE_SCHEMA),
});

export type Backup = v.InferOutput<typeof BACKUP_SCHEMA>;
export type BackupSource = Backup['sources'][number];
export type BackupTrack = Backup['tracks'][number];
export type BackupStation = Backup['stations'][number];
export type BackupPlaylist = Backup['playlists'][number];
export type BackupEntry = BackupPlaylist['entries'][number];
export type BackupItem = v.InferOutput<typeof ITEM_SCHEMA>;
export type BackupPlaylistFile = v.InferOutput<typeof PLAYLIST_FILE_SCHEMA>;
export type BackupDownloadRule = Backup['downloadRules'][number];
