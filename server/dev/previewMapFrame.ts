import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Router } from 'express';
import { MAP_PAGE_DIRECTORY } from '../src/lib/mapPageDirectory.ts';

const BRIDGE_SCRIPT = `window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };`;

/** Serves the map page for the preview's iframe, with a stand-in for the object a WebView injects. */
export function createPreviewMapFrameRouter(): Router {
  const router = Router();
  router.get('/map/preview', async (_request, response) => {
    const html = await readFile(join(MAP_PAGE_DIRECTORY, 'index.html'), 'utf8');
    response.send(html.replace('</head>', '<script src="previewBridge.js"></script></head>'));
  });
  router.get('/map/previewBridge.js', (_request, response) => {
    response.type('js').send(BRIDGE_SCRIPT);
  });
  return router;
}
