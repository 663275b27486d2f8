import type { Core } from '@linnet/core';
import { DEFAULT_LIST_QUERY, type Album, type Track } from '@linnet/core/library';
import type { PageRange } from '@linnet/core/platform';
import type { CreditedName, TrackCredits } from '../../packages/core/src/library/tracks/Track';

const ALL_ROWS: PageRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

type TrackReport = Track & Record<keyof TrackCredits, string[]> & { fileCount: number };

export interface LibraryContents {
  tracks: TrackReport[];
  albums: (Album & { trackIds: string[] })[];
  artists: string[];
  /** Null stands for an entry that is not a track of the library. */
  playlists: { name: string; trackIds: (string | null)[] }[];
}

async function describeTrack({ library }: Core, trackId: string): Promise<TrackReport[]> {
  const track = await library.getTrack(trackId);
  if (!track) return [];
  const { artists, genres, composers } = await library.getTrackCredits(trackId);
  const getNames = (credits: CreditedName[]): string[] => credits.map(({ name }) => name);
  return [
    {
      ...track,
      artists: getNames(artists),
      genres: getNames(genres),
      composers: getNames(composers),
      fileCount: (await library.listTrackFiles(trackId)).length,
    },
  ];
}

/** Orders by path, or as Songs does when `searchText` is given. */
async function describeTracks(core: Core, searchText?: string): Promise<TrackReport[]> {
  const references = await core.library.listTrackReferences(
    { ...DEFAULT_LIST_QUERY, searchText: searchText ?? '' },
    ALL_ROWS,
  );
  const tracks = (
    await Promise.all(references.map(({ itemId }) => describeTrack(core, itemId)))
  ).flat();
  return searchText === undefined
    ? tracks.toSorted((first, second) => (first.path < second.path ? -1 : 1))
    : tracks;
}

async function listTrackIds({ playlists }: Core, playlistId: string): Promise<(string | null)[]> {
  const references = await playlists.listReferences(playlistId, ALL_ROWS);
  const tracks = references.filter(({ itemType }) => itemType === 'track');
  if ((await playlists.getPlaylist(playlistId))?.smartRules)
    return tracks.map(({ itemId }) => itemId);
  const trackIdsByEntryId = new Map(tracks.map(({ entryId, itemId }) => [entryId, itemId]));
  const entryIds = await playlists.listEntryIds(playlistId);
  return entryIds.map((entryId) => trackIdsByEntryId.get(entryId) ?? null);
}

/** Reads the library through the calls that the screens make. */
export async function describeLibrary(core: Core, searchText?: string): Promise<LibraryContents> {
  const { library, playlists } = core;
  const albums = await library.listAlbums(DEFAULT_LIST_QUERY, ALL_ROWS);
  const artists = await library.listArtists(DEFAULT_LIST_QUERY, ALL_ROWS);
  const summaries = await playlists.listPlaylists(DEFAULT_LIST_QUERY, ALL_ROWS);
  return {
    tracks: await describeTracks(core, searchText),
    albums: await Promise.all(
      albums.map(async (album) => {
        const references = await library.listAlbumReferences(album.id, ALL_ROWS);
        return { ...album, trackIds: references.map(({ itemId }) => itemId) };
      }),
    ),
    artists: artists.map(({ name }) => name),
    playlists: await Promise.all(
      summaries.map(async ({ id, name }) => ({ name, trackIds: await listTrackIds(core, id) })),
    ),
  };
}
