import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from '../../dev/runExpo';

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

function createStaticServer(directory) {
  return createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    try {
      const content = await readFile(filePath);
      response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } catch {
      response.writeHead(pathname === '/favicon.ico' ? 204 : 404).end();
    }
  });
}

/**
 * Exports the dev entry point and serves it on a free loopback port. With SETLIGHT_URL set, it
 * uses the server at that address instead. Returns `{ url, close }`.
 */
export async function serveApp() {
  if (process.env.SETLIGHT_URL) return { url: process.env.SETLIGHT_URL, close: async () => {} };

  console.log('Exporting the web bundle');
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/dist', `web-${process.pid}`);
  runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory, 'dev']);

  const server = createStaticServer(outputDirectory).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    async close() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
