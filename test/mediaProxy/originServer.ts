import express, { type Request, type RequestHandler } from 'express';
import http from 'node:http';
import https from 'node:https';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../../dev/node/loopbackServer';
import type { ServerCertificate } from '../../dev/webdav/serverCertificate';

const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;

export type OriginServer = Awaited<ReturnType<typeof startOrigin>>;

/** Starts the server behind the proxy for one test. It uses HTTPS when given a certificate. */
export async function startOrigin(handleRequest: RequestHandler, certificate?: ServerCertificate) {
  const requests: Request[] = [];
  const app = express().use(express.text({ type: '*/*' }), (request, response, next) => {
    requests.push(request);
    handleRequest(request, response, next);
  });
  const server = certificate ? https.createServer(certificate, app) : http.createServer(app);
  const port = await listenOnLoopback(server);
  const close = async () => (server.listening ? closeServer(server) : undefined);
  const listSockets = () => [...new Set(requests.map(({ socket }) => socket))];
  onTestFinished(close);
  return {
    url: `${certificate ? 'https' : 'http'}://${LOOPBACK_HOST}:${port}/`,
    requests,
    close,
    countConnections: () => listSockets().length,
    countSentBytes: () => listSockets().reduce((sum, socket) => sum + socket.bytesWritten, 0),
    closeConnections: () => server.closeAllConnections(),
    /** Keeps the TLS ticket keys, so a client that resumed its session would miss the change. */
    replaceCertificate(replacement: ServerCertificate) {
      const secureServer = server as https.Server;
      secureServer.setSecureContext({ ...replacement, ticketKeys: secureServer.getTicketKeys() });
      secureServer.closeAllConnections();
    },
  };
}

/** Creates an authority, and its certificates for the loopback address and for another host. */
export async function createCertificateAuthority() {
  const keyOptions = { keyType: 'ec', algorithm: 'sha256' } as const;
  const authority = await generate([{ name: 'commonName', value: 'Linnet Test CA' }], {
    ...keyOptions,
    extensions: [{ name: 'basicConstraints', cA: true, critical: true }],
  });

  async function issueCertificate(commonName: string, altName: object) {
    const pems = await generate([{ name: 'commonName', value: commonName }], {
      ...keyOptions,
      ca: { key: authority.private, cert: authority.cert },
      extensions: [{ name: 'subjectAltName', altNames: [altName] }],
    });
    return { key: pems.private, cert: pems.cert };
  }

  return {
    trustAnchors: authority.cert,
    loopbackCertificate: await issueCertificate(LOOPBACK_HOST, {
      type: IP_ADDRESS_TYPE,
      ip: LOOPBACK_HOST,
    }),
    otherHostCertificate: await issueCertificate('other.test', {
      type: DNS_NAME_TYPE,
      value: 'other.test',
    }),
  };
}
