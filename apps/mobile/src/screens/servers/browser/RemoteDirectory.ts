import type { WebDavServer } from '@linnet/core/model/WebDavServer';
import type { SourceLocation } from '@linnet/core/scanner/LibrarySource';
import type { DirectoryContents } from '@linnet/core/scanner/listDirectoryContents';

/** The directory that the remote browser shows. */
export interface RemoteDirectory extends DirectoryContents {
  server: WebDavServer;
  location: SourceLocation;
}

export type RemoteFile = DirectoryContents['trackFiles'][number];
