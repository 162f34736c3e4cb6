import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/api/openApi.ts';

await writeFile('openapi.json', `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
