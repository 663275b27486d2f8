import { createStore } from 'zustand/vanilla';
import type { CoreContext } from '../CoreContext';
import { LinnetError } from '../errors/LinnetError';
import type { ReadonlyStore } from '../model/ReadonlyStore';
import type { WebDavServer } from '../model/WebDavServer';
import type { ProxyFailure } from '../platform/MediaProxy';
import type { ScannableSource } from '../scanner/LibrarySource';
import type { ScannerService } from '../scanner/scannerService';

export interface ServerService {
  store: ReadonlyStore<{ servers: WebDavServer[] }>;
  /**
   * Throws `file_not_found` when the server was removed. Once the source's `getPlaybackUri` resolves,
   * the media proxy has the server's credentials and pin under `serverId`.
   */
  getSource: (serverId: string) => ScannableSource;
  /** Updates the server's status after a stream or download failed. */
  reportFailure: (serverId: string, failure: ProxyFailure) => Promise<void>;
  /** Probes every server, now and whenever the network or the foreground state changes. */
  startStatusChecks: () => Promise<void>;
}

export async function createServerService({
  database,
}: CoreContext & { scanner: ScannerService }): Promise<ServerService> {
  const servers = await database.query<WebDavServer>('SELECT * FROM servers');
  return {
    store: createStore(() => ({ servers })),
    getSource(serverId) {
      throw new LinnetError('file_not_found', `serverId ${serverId} does not exist`);
    },
    reportFailure: () => Promise.resolve(),
    startStatusChecks: () => Promise.resolve(),
  };
}
