import type { Core } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { buildFlacFile, type FlacTags } from '../builders/buildFlacFile';
import { FIRST_PAGE } from './seededCore';
import { createTestLibrary } from './testCore';
import { createTestDirectory, type FileTree } from './testDirectory';

export type TagsByPath = Record<string, FlacTags>;

/** The audio of each file is its path, so `{ audio: path }` builds the same recording again. */
export function buildTaggedFiles(tagsByPath: TagsByPath): FileTree {
  return Object.fromEntries(
    Object.entries(tagsByPath).map(([path, tags]) => [path, buildFlacFile(tags, { audio: path })]),
  );
}

export function createTaggedLibrary(tagsByPath: TagsByPath) {
  return createTestLibrary(buildTaggedFiles(tagsByPath));
}

/** Picks all of `files` for one import. */
export async function importFileTree({ scanner }: Core, files: FileTree) {
  const directory = await createTestDirectory(files);
  return scanner.importFiles(Object.keys(files).map(directory.pickFile));
}

export function listLibraryAlbums({ library }: Core) {
  return library.listAlbums(DEFAULT_LIST_QUERY, FIRST_PAGE);
}

export async function listLibraryArtistNames({ library }: Core) {
  return (await library.listArtists(DEFAULT_LIST_QUERY, FIRST_PAGE)).map(({ name }) => name);
}
