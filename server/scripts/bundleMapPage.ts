import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { MAP_PAGE_DIRECTORY } from '../src/lib/mapPageDirectory.ts';

/** Bundles `mapPage/` and MapLibre into the directory that the server serves at /map/. */
export async function bundleMapPage(): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('../mapPage', import.meta.url)),
    // Otherwise esbuild also reads the app's tsconfig.json, which needs the app's packages.
    tsconfig: 'tsconfig.json',
    entryPoints: {
      index: './index.html',
      style: './style.css',
      main: './main.ts',
      worker: 'maplibre-gl/dist/maplibre-gl-csp-worker.js',
    },
    loader: { '.html': 'copy', '.svg': 'dataurl', '.woff2': 'file' },
    outdir: MAP_PAGE_DIRECTORY,
    bundle: true,
    minify: true,
    target: ['ios16.4', 'chrome100'],
  });
}
