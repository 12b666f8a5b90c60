import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';
import { type LocalServer, startHttpServer } from '@/dev/backend/local-server';
import { DEV_PROJECT_ROOT, spawnExpo } from '@/dev/support/expo-process';

const EXPORT_DIRECTORY = path.join(DEV_PROJECT_ROOT, '.expo/web-export');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
};

/** Metro's transform cache is in the system's temporary directory, so every checkout shares it. */
export async function exportWebBundle(): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  expo.stdout?.on('data', (chunk) => (output += chunk));
  expo.stderr?.on('data', (chunk) => (output += chunk));

  const [exitCode] = await once(expo, 'close');
  if (exitCode !== 0) throw new Error(`The web export failed:\n${output}`);
}

/** Serves the export, with index.html for every path that is a route and not a file. */
export function serveWebBundle(port: number): Promise<LocalServer> {
  return startHttpServer(LOOPBACK_HOST, port, (request, response) => {
    const { pathname } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const requestedPath = path.join(EXPORT_DIRECTORY, pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');

    response.setHeader('content-type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
}
