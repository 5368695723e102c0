// npm run dev
import Fastify from 'fastify';

import { DEV_BUNDLE_PATH, serveDevPages } from './devPages.js';
import { startMetro } from './metro.js';

const port = Number(process.env.PORT ?? 3000);

const metroUrl = await startMetro();
console.log('Bundling. The first run takes a minute or two.');
await (await fetch(metroUrl + DEV_BUNDLE_PATH)).arrayBuffer();

const server = Fastify();
await server.register(serveDevPages, { metroUrl });
await server.listen({ port, host: 'localhost' });

console.log(`\nLintel is running at http://localhost:${port}\n`);
