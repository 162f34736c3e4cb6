import type { TestProject } from 'vitest/node';
import { setUpTemplateDatabase } from './databases.ts';
import { ISLAND_DATA_DIRECTORY } from './islandFiles.ts';

export default (project: TestProject) => setUpTemplateDatabase(project, ISLAND_DATA_DIRECTORY);
