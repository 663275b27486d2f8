// Usage: npm run dev [-- --port PORT] [-- --native-proxy]
// Listens on PORT and the three ports after it, on loopback only.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { startDemoRadioServer } from './demo/demoRadioServer';
import { startDemoWebDavServer } from './demo/demoWebDavServer';
import { buildNativeProxy } from './mediaProxy/buildNativeProxy';
import { createFakeMediaProxy } from './mediaProxy/mediaProxy.fake';
import { createNativeMediaProxy } from './mediaProxy/nativeMediaProxy';
import { LOOPBACK_HOST } from './node/loopbackServer';
import { startPreviewServer } from './previewServer/startPreviewServer';
import { createViteConfig } from './previewServer/viteConfig';

function getCachePath(name: string): string {
  return fileURLToPath(new URL(`../.cache/${name}`, import.meta.url));
}

const { values: options } = parseArgs({
  options: { port: { type: 'string', default: '5173' }, 'native-proxy': { type: 'boolean' } },
});
const port = Number(options.port);
if (options['native-proxy'])
  console.log('Building the media proxy. The first build takes about a minute.');
const nativeProxyPath = options['native-proxy'] ? await buildNativeProxy() : null;

const vite = await createServer({
  ...createViteConfig(),
  server: { middlewareMode: true, ws: { host: LOOPBACK_HOST, port: port + 1 } },
});
const demoWebDav = await startDemoWebDavServer({
  port: port + 2,
  stateDirectory: getCachePath('demo-server'),
});
const demoRadio = await startDemoRadioServer({ port: port + 3 });
const server = await startPreviewServer({
  port,
  devicesDirectory: getCachePath('devices'),
  servePage: vite.middlewares,
  createMediaProxy: () =>
    nativeProxyPath ? createNativeMediaProxy(nativeProxyPath) : createFakeMediaProxy(),
  panelServices: { demoWebDav, demoRadio: { getOrigin: () => demoRadio.origin } },
});
console.log(`Linnet is running at ${server.url}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close().then(() => process.exit()));
}
