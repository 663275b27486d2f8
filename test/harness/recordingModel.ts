// A folder and a server whose files are changed as a collector would, beside a model of the truth.
import { buildFlacFile } from '../builders/buildFlacFile';
import { linkTrack } from './libraryLinks';
import { downloadRemoteFile, resolveRemoteFile } from './remoteFiles';
import { importFileTree } from './taggedLibrary';
import { listTracks } from './testCore';
import { createTestDirectory } from './testDirectory';
import { createRemoteLibrary } from './testServer';

/** The duration identifies a recording, because no change alters it. */
export const DURATIONS_MS = [60_000, 120_000, 180_000, 240_000];
export const CHANGES = [
  'rename',
  'move',
  'retag',
  'retagAndRename',
  'swapNames',
  'copy',
  'copyToOtherSource',
  'delete',
] as const;
export const ACCESSES = ['scanFolder', 'scanServer', 'import', 'stream', 'download'] as const;

/** Each number selects a file, modulo the number of files. */
interface Round {
  changes: [(typeof CHANGES)[number], number][];
  accesses: [(typeof ACCESSES)[number], number][];
}

interface ModelFile {
  sourceType: 'folder' | 'webdav';
  path: string;
  title: string;
  durationMs: number;
}

function buildFile({ title, durationMs }: ModelFile) {
  return buildFlacFile(
    { title, artist: 'Ana', album: 'Harbor' },
    { durationMs, audio: String(durationMs) },
  );
}

function describeFiles(files: Omit<ModelFile, 'title'>[]) {
  return files
    .map(({ sourceType, path, durationMs }) => `${sourceType} ${path} ${durationMs}`)
    .sort();
}

/** Starts with two recordings in each source. Each is a favorite, in a playlist and in the history. */
export async function createRecordingModel() {
  const library = await createRemoteLibrary({});
  const { core, database } = library;
  const directory = await createTestDirectory();
  const trees = { folder: directory, webdav: library.server };
  const files = new Set<ModelFile>();
  /** Once a file of a recording is deleted, its favorite can rightly be missing. */
  const deletedDurations = new Set<number>();
  /** Deleting one would leave other audio at its path, which rightly continues its track. */
  const swappedFiles = new Set<ModelFile>();
  let nameCount = 0;

  const createName = () => `name${++nameCount}`;
  const createSiblingPath = ({ path }: ModelFile) => `${path.split('/')[0]}/${createName()}.flac`;

  async function addFile(file: ModelFile) {
    files.add(file);
    await trees[file.sourceType].writeFile(file.path, buildFile(file));
  }

  async function moveFile(file: ModelFile, path: string) {
    await trees[file.sourceType].movePath(file.path, path);
    file.path = path;
  }

  const operations = {
    rename: (file) => moveFile(file, createSiblingPath(file)),
    move: (file) => moveFile(file, `${createName()}/${file.path.split('/')[1]}`),
    retag: (file) => addFile(Object.assign(file, { title: createName() })),
    retagAndRename: (file) => operations.retag(file).then(() => operations.rename(file)),
    async swapNames(file) {
      const other = [...files].find(
        ({ sourceType, durationMs }) =>
          sourceType === file.sourceType && durationMs !== file.durationMs,
      );
      if (!other) return;
      swappedFiles.add(file).add(other);
      const [filePath, otherPath] = [file.path, other.path];
      await operations.rename(file);
      await moveFile(other, filePath);
      await moveFile(file, otherPath);
    },
    copy: (file) => addFile({ ...file, path: createSiblingPath(file) }),
    copyToOtherSource: (file) =>
      addFile({
        ...file,
        path: createSiblingPath(file),
        sourceType: file.sourceType === 'folder' ? 'webdav' : 'folder',
      }),
    async delete(file) {
      if (swappedFiles.has(file)) return;
      files.delete(file);
      deletedDurations.add(file.durationMs);
      await trees[file.sourceType].deletePath(file.path);
    },
    scanFolder: () => core.roots.addFolder(directory),
    scanServer: () => library.rescanRoot(),
    import: (file) => importFileTree(core, { [file.path]: buildFile(file) }),
    stream: (file) => resolveRemoteFile(library, file.path),
    download: (file) => downloadRemoteFile(library, file.path),
  };

  async function runOperation(name: keyof typeof operations, index: number) {
    const isRemote = name === 'stream' || name === 'download';
    const targets = [...files].filter(({ sourceType }) => !isRemote || sourceType === 'webdav');
    if (targets.length > 0) await operations[name](targets[index % targets.length]);
  }

  async function scanSources() {
    await operations.scanFolder();
    await operations.scanServer();
  }

  for (const [index, durationMs] of DURATIONS_MS.entries()) {
    const sourceType = index < 2 ? 'folder' : 'webdav';
    await addFile({ sourceType, path: `Album/${index}.flac`, title: 'Tide', durationMs });
  }
  await scanSources();
  for (const { id } of (await listTracks(core)).sort(
    (first, second) => first.durationMs - second.durationMs,
  ))
    await linkTrack(library, id);

  return {
    ...library,
    /** Ends with a scan of both sources. */
    async runRounds(rounds: Round[]) {
      for (const [name, index] of rounds.flatMap(({ changes, accesses }) => [
        ...changes,
        ...accesses,
      ]))
        await runOperation(name, index);
      await scanSources();
    },
    describeModelFiles: () => describeFiles([...files]),
    /** Takes each duration from the track, so a file in the track of another recording differs. */
    describeStoredFiles: async () =>
      describeFiles(
        await database.query(
          `SELECT type AS sourceType, path, tracks.durationMs FROM files
          JOIN sources ON sources.id = files.sourceId LEFT JOIN trackFiles ON trackFiles.fileId = files.id
          LEFT JOIN tracks ON tracks.id = trackId WHERE NOT isAbsent AND type != 'imported'`,
        ),
      ),
    /** Returns the favorites that are missing although no file of their recording was deleted. */
    listLostFavorites: async () =>
      (await listTracks(core)).filter(
        ({ isFavorite, missing, durationMs }) =>
          isFavorite && missing && !deletedDurations.has(durationMs),
      ),
  };
}
