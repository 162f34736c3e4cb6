import { askQuestion, getCardText, pressButton } from './harness/appPage';
import { setUpBrowser } from './harness/setUpBrowser';

const openApp = setUpBrowser();

/** Runs in the page. */
function isLastAnswerAtListTop() {
  const list = document.querySelector('[data-testid=message-list]');
  const answerTops = [...list.querySelectorAll('[data-testid=bot-message]')].map(
    (answer) => answer.getBoundingClientRect().top,
  );
  const offset = Math.max(...answerTops) - list.getBoundingClientRect().top;
  return offset >= 0 && offset <= 16;
}

/** Runs in the page. */
function isKeptCardInView() {
  const list = document.querySelector('[data-testid=message-list]');
  const card = list.querySelector('[data-testid=card-cardReading]');
  return card.getBoundingClientRect().bottom <= list.getBoundingClientRect().bottom;
}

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

it('scrolls to the start of an answer that is taller than the message list', async () => {
  const page = await openApp({ width: 320, height: 568 });
  await askQuestion(page, '30 dakota');
  await page.getByRole('button', { name: /81189/ }).click();
  await page.getByTestId('card-busArrival').waitFor();

  await page.waitForFunction(isLastAnswerAtListTop, undefined, { polling: 500 });

  expect(await page.evaluate(isLastAnswerAtListTop)).toBe(true);
});

it('scrolls to the start of each of several tall answers', async () => {
  const page = await openApp({ width: 320, height: 568 });

  for (const question of ['buses at 81189', 'weather in bedok', 'food near dakota']) {
    await askQuestion(page, question);
    await page.waitForFunction(isLastAnswerAtListTop, undefined, { polling: 500 });
  }

  expect(await page.evaluate(isLastAnswerAtListTop)).toBe(true);
});

it('scrolls a kept card reading into view', async () => {
  const page = await openApp();
  await page.getByTestId('question-input').fill('ezlink balance');
  await page.keyboard.press('Enter');

  await pressButton(page, 'Keep in chat');

  expect(await getCardText(page, 'cardReading')).toContain('EZ-Link');
  await page.waitForFunction(isKeptCardInView);
});
