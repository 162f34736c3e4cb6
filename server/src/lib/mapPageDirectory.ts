import { fileURLToPath } from 'node:url';

/** The bundled map page. The path resolves to the same directory from `src/` and from `dist/`. */
export const MAP_PAGE_DIRECTORY = fileURLToPath(new URL('../../dist/mapPage', import.meta.url));
