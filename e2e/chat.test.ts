import { askQuestion } from './harness/appPage';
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

it('scrolls to the start of an answer that is taller than the message list', async () => {
  const page = await openApp({ width: 320, height: 568 });
  await askQuestion(page, '30 dakota');
  await page.getByRole('button', { name: /81189/ }).click();
  await page.getByTestId('card-busArrival').waitFor();

  await page.waitForFunction(isLastAnswerAtListTop, undefined, { polling: 500 });

  expect(await page.evaluate(isLastAnswerAtListTop)).toBe(true);
});
