import type { DirectoryContents, SourceLocation, WebDavServer } from '@linnet/core/sources';

/** The directory that the remote browser shows. */
export interface RemoteDirectory extends DirectoryContents {
  server: WebDavServer;
  location: SourceLocation;
}

export type RemoteFile = DirectoryContents['trackFiles'][number];
