import { askQuestion } from './harness/appPage';
import { setUpBrowser } from './harness/setUpBrowser';

const openApp = setUpBrowser();

it('acceptance check 1: "30 dakota" and a picked stop give the arrival card', async () => {
  const page = await openApp();

  await askQuestion(page, '30 dakota');
  await page.getByRole('button', { name: /81181/ }).waitFor();
  await page.getByRole('button', { name: /81189/ }).click();

  const card = page.getByTestId('card-busArrival');
  expect(await card.innerText()).toMatch(/^30\n.*81189.*Estimate only$/s);
  const estimates = await card.getByLabel(/^(Arriving|\d+ minutes?),/).allInnerTexts();
  expect(estimates).toHaveLength(3);
  expect(estimates[0]).toMatch(
    /^(Arr|\d+\s+min)\s+(Seats|Standing|Limited)\s+(Single|Double|Bendy)/,
  );
});

it('opens every service of the stop from the card', async () => {
  const page = await openApp();
  await askQuestion(page, '30 dakota');
  await page.getByRole('button', { name: /81189/ }).click();

  await page.getByTestId('card-busArrival').click();
  await page.getByText('Other buses here').waitFor();

  expect(await page.getByTestId(/^service-/).count()).toBeGreaterThan(1);
});
