import { AxeBuilder } from '@axe-core/playwright';

import { visitScreens } from './harness/screenTour';
import { setUpBrowser } from './harness/setUpBrowser';

const openApp = setUpBrowser();

const TOUR_TIMEOUT_MS = 600_000;
/** react-native-web adds these empty elements to a modal. A phone does not have them. */
const FOCUS_TRAP_SELECTOR = '[role=presentation][tabindex]:empty';
const RULES = [
  'focus-order-semantics',
  'aria-command-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'role-img-alt',
  'color-contrast',
];

async function listViolations(page) {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(FOCUS_TRAP_SELECTOR)
    .withRules(RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

it(
  'gives every control a role and a label, and all text AA contrast, on every screen',
  async () => {
    const page = await openApp();
    const violationsByScreen = {};

    await visitScreens(page, 'en', async (screenName) => {
      const violations = await listViolations(page);
      if (violations.length > 0) violationsByScreen[screenName] = violations;
    });

    expect(violationsByScreen).toEqual({});
  },
  TOUR_TIMEOUT_MS,
);
