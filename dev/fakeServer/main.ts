import { createFakeServer, FAKE_SERVER_MODES } from './createFakeServer';

const modeArgument = process.argv[2] ?? 'fixed';
const mode = FAKE_SERVER_MODES.find((candidate) => candidate === modeArgument);
if (!mode) {
  throw new Error(`mode must be one of ${FAKE_SERVER_MODES.join(', ')}, got "${modeArgument}"`);
}

const port = Number(process.env.PORT ?? 3000);
createFakeServer(mode).listen(port, () => {
  console.log(`Fake answer server listening on port ${port} (mode=${mode})`);
});
