import { source as axeSource } from 'axe-core';

import { visitAnswers, visitMenus, visitSaved, visitTabs } from './harness/screenTour';
import { setUpBrowser } from './harness/setUpBrowser';

const openApp = setUpBrowser();

const TEST_TIMEOUT_MS = 300_000;
/** react-native-web adds these empty elements to a modal. A phone does not have them. */
const FOCUS_TRAP_SELECTOR = '[role=presentation][tabindex]:empty';
const AXE_OPTIONS = {
  iframes: false,
  resultTypes: ['violations'],
  runOnly: [
    'focus-order-semantics',
    'aria-command-name',
    'aria-toggle-field-name',
    'button-name',
    'label',
    'link-name',
    'role-img-alt',
    'color-contrast',
  ],
};
/** The map's controls are outside its page, whose software WebGL rendering is slow. */
const EMPTY_MAP_PAGE = `<script>parent.postMessage('{"type":"ready"}', '*')</script>`;

async function listViolations(page) {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const violations = await page.evaluate(
    ({ exclude, options }) =>
      window.axe.run({ exclude }, options).then((results) => results.violations),
    { exclude: FOCUS_TRAP_SELECTOR, options: AXE_OPTIONS },
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

it.each([
  ['the tabs', visitTabs],
  ['every card, detail screen and map', visitAnswers],
  ['Saved and its editors', visitSaved],
  ['the menu, the card reader and voice input', visitMenus],
])(
  'gives every control a role and a label, and all text AA contrast, in %s',
  async (_name, visitScreens) => {
    const page = await openApp();
    await page.route('**/map/preview', (route) =>
      route.fulfill({ contentType: 'text/html', body: EMPTY_MAP_PAGE }),
    );
    await page.addScriptTag({ content: axeSource });
    const violationsByScreen = {};

    await visitScreens(page, 'en', async (screenName) => {
      const violations = await listViolations(page);
      if (violations.length > 0) violationsByScreen[screenName] = violations;
    });

    expect(violationsByScreen).toEqual({});
  },
  TEST_TIMEOUT_MS,
);
