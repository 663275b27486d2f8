import { Agent, type RequestOptions } from 'node:https';
import type { Duplex } from 'node:stream';
import { connect, type TLSSocket } from 'node:tls';
import { LinnetError } from '@linnet/core/errors';

export interface TrustPolicy {
  pinnedFingerprint: string | null;
  trustAnchors: string | undefined;
  timeoutMs: number;
}

function findTrustError(socket: TLSSocket, pinnedFingerprint: string | null): LinnetError | null {
  const fingerprint = socket.getPeerCertificate().fingerprint256.replaceAll(':', '').toLowerCase();
  const isTrusted =
    pinnedFingerprint === null ? socket.authorized : fingerprint === pinnedFingerprint;
  if (isTrusted) return null;
  const code = pinnedFingerprint === null ? 'certificate_untrusted' : 'certificate_changed';
  return new LinnetError(code, `certificate ${fingerprint} is not trusted`, { fingerprint });
}

/** Gives a request its socket only after the certificate is accepted, so no byte is sent before. */
export function createVerifyingAgent(policy: TrustPolicy): Agent {
  function createConnection(
    { host, port, servername }: RequestOptions,
    onConnection: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    const socket = connect({
      host: host ?? undefined,
      port: Number(port),
      servername,
      ca: policy.trustAnchors,
      rejectUnauthorized: false,
    }).unref();
    socket.setTimeout(policy.timeoutMs, () => socket.destroy());
    const reportError = (error: Error): void => onConnection(error, socket);
    socket.once('error', reportError);
    socket.once('secureConnect', () => {
      socket.setTimeout(0);
      const trustError = findTrustError(socket, policy.pinnedFingerprint);
      if (trustError) socket.destroy(trustError);
      else onConnection(null, socket.off('error', reportError).setNoDelay().ref());
    });
  }

  return Object.assign(new Agent({ keepAlive: true }), { createConnection });
}
