import http from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { startExpo } from '../lib/expo';
import { OUTPUT_DIRECTORY } from '../lib/paths';
import { bindServer, closeServer, LOOPBACK_HOST } from '../lib/ports';
import { waitForSuccess } from '../lib/processes';
import { startTestBackend } from '../lib/testBackend';

async function startPreview(exportDirectory) {
  await waitForSuccess(
    startExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory]),
  );

  const serveFile = serveStatic(exportDirectory);
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  const port = await bindServer(server, { host: LOOPBACK_HOST });
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => closeServer(server) };
}

/**
 * Starts the preview and the backend, and passes their addresses to the workers as E2E_PREVIEW_URL,
 * E2E_API_URL and E2E_CODE_DIRECTORY. Setting all three beforehand selects a stack that is already running.
 */
export default async function startStack(config) {
  if (process.env.E2E_PREVIEW_URL) {
    return undefined;
  }
  const suiteName = path.basename(config.rootDir);
  const preview = await startPreview(path.join(OUTPUT_DIRECTORY, 'preview', suiteName));
  const backend = await startTestBackend({ allowedOrigins: [preview.url] });
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_CODE_DIRECTORY = backend.codeDirectory;

  return () => Promise.all([backend.stop(), preview.stop()]);
}
