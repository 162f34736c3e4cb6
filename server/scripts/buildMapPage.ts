import { bundleMapPage } from './bundleMapPage.ts';

await bundleMapPage();
