import { setFontScale } from './fontScale';
import { resetStores } from './resetStores';
import { TEST_NOW_MS } from './time';

// React's development build records a stack trace for every element, and Jest's limit is 100.
Error.stackTraceLimit = 10;

beforeEach(() => {
  jest.useFakeTimers({
    now: TEST_NOW_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'hrtime'],
  });
  resetStores();
  setFontScale(1);
});
