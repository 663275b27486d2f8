import { LinnetError } from '@linnet/core/errors';
import type {
  MediaProxy,
  ProxyFailureCode,
  ProxyResponse,
  ProxySource,
} from '@linnet/core/platform';

const FILE_URI_PREFIX = 'file://';

export interface CommandReply {
  json: string;
  /** The response body of `sendRequest`. */
  body: ArrayBuffer;
}

/** Reaches the C++ `MediaProxy`: the TurboModule on a phone, and a child process on Linux. */
export interface ProxyTransport {
  runCommand: (name: string, argumentsJson: string) => Promise<CommandReply>;
  /** Opens a `content://` URI. The proxy closes the descriptor. */
  openFileDescriptor: (uri: string) => Promise<number>;
}

interface CommandError {
  code: ProxyFailureCode | 'proxy_unavailable';
  message: string;
  fingerprint: string | null;
}

type SourceLocation = { serverId: string; url: string } | { path: string } | { descriptor: number };

function parseResult({ json }: CommandReply): unknown {
  const { result, error } = JSON.parse(json) as { result?: unknown; error?: CommandError };
  if (!error) return result;
  throw new LinnetError(error.code, error.message, { fingerprint: error.fingerprint ?? undefined });
}

export function createMediaProxyClient(transport: ProxyTransport): MediaProxy {
  async function sendCommand(name: keyof MediaProxy, args: object): Promise<CommandReply> {
    try {
      return await transport.runCommand(name, JSON.stringify(args));
    } catch (cause) {
      throw new LinnetError('proxy_unavailable', `the media proxy did not run ${name}`, { cause });
    }
  }

  async function runCommand<Result = void>(name: keyof MediaProxy, args: object): Promise<Result> {
    return parseResult(await sendCommand(name, args)) as Result;
  }

  async function resolveLocation({ uri, serverId }: ProxySource): Promise<SourceLocation> {
    if (serverId !== null) return { serverId, url: uri };
    if (uri.startsWith(FILE_URI_PREFIX)) {
      return { path: decodeURIComponent(uri.slice(FILE_URI_PREFIX.length)) };
    }
    return { descriptor: await transport.openFileDescriptor(uri) };
  }

  return {
    registerServer: (server) => runCommand('registerServer', server),
    unregisterServer: (serverId) => runCommand('unregisterServer', { serverId }),
    cancelRequest: (requestId) => runCommand('cancelRequest', { requestId }),

    async sendRequest(request) {
      // JSON has no Infinity.
      const maxBodyBytes = Math.min(request.maxBodyBytes, Number.MAX_SAFE_INTEGER);
      const reply = await sendCommand('sendRequest', { ...request, maxBodyBytes });
      const response = parseResult(reply) as Omit<ProxyResponse, 'body'>;
      return { ...response, body: new Uint8Array(reply.body) };
    },
    async registerSource(source) {
      const { extension, decoding } = source;
      const location = await resolveLocation(source);
      return runCommand('registerSource', { location, extension, decoding });
    },
    registerStation: (station) => runCommand('registerStation', station),
    unregisterSource: (sourceUrl) => runCommand('unregisterSource', { sourceUrl }),
    getSourceFailure: (sourceUrl) => runCommand('getSourceFailure', { sourceUrl }),
    ensureListening: () => runCommand('ensureListening', {}),
  };
}
