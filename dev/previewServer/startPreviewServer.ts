import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { dirname, join, relative, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { getErrorCode, LinnetError } from '@linnet/core/errors';
import { decode, encode } from '@msgpack/msgpack';
import express, { type RequestHandler } from 'express';
import { validate as isUuid } from 'uuid';
import { createFakeMediaProxy, type ClosableMediaProxy } from '../mediaProxy/mediaProxy.fake';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../node/loopbackServer';
import { openPreviewDevice, type PreviewDevice } from './previewDevice';
import { CALL_CONTENT_TYPE, type CallResult } from './serviceCalls';

type ServiceMethods = Record<string, ((...args: unknown[]) => unknown) | undefined>;

export interface PreviewServerOptions {
  /** Holds one subdirectory per previewed phone. */
  devicesDirectory: string;
  /** Serves the preview's page and scripts. */
  servePage: RequestHandler;
  port?: number;
  createMediaProxy?: () => ClosableMediaProxy;
  /** Further objects whose functions the dev panel calls. */
  panelServices?: Record<string, object>;
}

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const {
    devicesDirectory,
    servePage,
    createMediaProxy = createFakeMediaProxy,
    panelServices,
  } = options;
  const devices = new Map<string, Promise<PreviewDevice>>();

  function getDevice(deviceId: string): Promise<PreviewDevice> {
    const device =
      devices.get(deviceId) ??
      openPreviewDevice(join(devicesDirectory, deviceId), createMediaProxy);
    devices.set(deviceId, device);
    return device;
  }

  async function callService(
    deviceId: string,
    serviceName: string,
    methodName: string,
    args: unknown[],
  ): Promise<CallResult> {
    try {
      const services: Record<string, object> = {
        ...panelServices,
        ...(await getDevice(deviceId)).services,
      };
      const method = (services[serviceName] as ServiceMethods | undefined)?.[methodName];
      if (!method) throw new Error(`${serviceName}.${methodName} does not exist`);
      return { value: await method(...args) };
    } catch (error) {
      const fingerprint = error instanceof LinnetError ? error.details.fingerprint : undefined;
      return { error: { code: getErrorCode(error), message: String(error), fingerprint } };
    }
  }

  const app = express();
  // Another site could otherwise reach the developer's files by resolving its name to loopback.
  app.use((request, response, next) => {
    if ([LOOPBACK_HOST, 'localhost'].includes(request.hostname)) next();
    else response.sendStatus(403);
  });
  app.param('deviceId', (_request, response, next, deviceId) => {
    if (isUuid(deviceId)) next();
    else response.sendStatus(404);
  });

  app.post(
    '/devices/:deviceId/services/:serviceName/:methodName',
    express.raw({ type: CALL_CONTENT_TYPE, limit: '100mb' }),
    async (request, response) => {
      const { deviceId, serviceName, methodName } = request.params;
      const result = await callService(
        deviceId,
        serviceName,
        methodName,
        decode(request.body as Buffer) as unknown[],
      );
      response.end(encode(result, { ignoreUndefined: true }));
    },
  );

  app.put('/devices/:deviceId/picked/:path', async (request, response) => {
    const pickedDirectory = join(devicesDirectory, request.params.deviceId, 'picked');
    const targetPath = join(pickedDirectory, request.params.path);
    if (!targetPath.startsWith(pickedDirectory + sep))
      throw new Error(`path ${request.params.path} leaves the picked directory`);
    await mkdir(dirname(targetPath), { recursive: true });
    await pipeline(request, createWriteStream(targetPath));
    response.end();
  });

  app.get('/files/:fileUri', (request, response) => {
    const path = relative(devicesDirectory, fileURLToPath(request.params.fileUri));
    response.sendFile(path, { root: devicesDirectory, dotfiles: 'allow' }, () => {
      if (!response.headersSent) response.sendStatus(404);
    });
  });

  app.use(servePage);

  const server = createServer(app);
  const port = await listenOnLoopback(server, options.port);
  return {
    url: `http://${LOOPBACK_HOST}:${port}/`,
    async close() {
      await closeServer(server);
      for (const device of devices.values()) await (await device).close();
    },
  };
}
