import type { TestProject } from 'vitest/node';
import { setUpTemplateDatabase } from './databases.ts';

export default (project: TestProject) => setUpTemplateDatabase(project);
