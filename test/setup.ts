import { setFontScale } from './fontScale';
import { resetStores } from './resetStores';
import { TEST_NOW_MS } from './time';

beforeEach(() => {
  jest.useFakeTimers({
    now: TEST_NOW_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'hrtime'],
  });
  resetStores();
  setFontScale(1);
});
