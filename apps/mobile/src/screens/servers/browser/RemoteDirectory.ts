import type { RemoteListing } from '@linnet/core/scanner';
import type { DirectoryContents, SourceLocation, WebDavServer } from '@linnet/core/sources';

/** The directory that the remote browser shows. */
export interface RemoteDirectory extends RemoteListing {
  server: WebDavServer;
  location: SourceLocation;
}

export type RemoteFile = DirectoryContents['trackFiles'][number];
