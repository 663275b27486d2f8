import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { LOOPBACK_HOST } from './node/loopbackServer';
import { startPreviewServer } from './previewServer/startPreviewServer';
import { createViteConfig } from './previewServer/viteConfig';

const { values: options } = parseArgs({ options: { port: { type: 'string', default: '5173' } } });
const port = Number(options.port);

const vite = await createServer({
  ...createViteConfig(),
  server: { middlewareMode: true, ws: { host: LOOPBACK_HOST, port: port + 1 } },
});
const server = await startPreviewServer({
  devicesDirectory: fileURLToPath(new URL('../.cache/devices', import.meta.url)),
  servePage: vite.middlewares,
  port,
});
console.log(`Linnet is running at ${server.url}`);

process.once('SIGINT', () => void server.close().then(() => process.exit()));
