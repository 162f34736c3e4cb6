import { setUpBrowser } from './harness/setUpBrowser';

const openApp = setUpBrowser();

/** Runs in the page. */
function isKeptCardInView() {
  const list = document.querySelector('[data-testid=message-list]');
  const card = list.querySelector('[data-testid=card-cardReading]');
  return card.getBoundingClientRect().bottom <= list.getBoundingClientRect().bottom;
}

it('answers a spoken question', async () => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Ask by voice' }).click();

  expect(await page.getByTestId('bot-message').last().textContent()).toContain('Dakota');
});

it.each([
  ['ezlink balance', 'Keep in chat', 'EZ-Link'],
  ['易通卡余额', '保存到聊天', '易通卡'],
])(
  'opens the card reader for "%s" and keeps the reading',
  async (question, keepLabel, cardName) => {
    const page = await openApp();
    await page.getByTestId('question-input').fill(question);
    await page.keyboard.press('Enter');

    await page.getByRole('button', { name: keepLabel }).click();

    expect(await page.getByTestId('card-cardReading').textContent()).toContain(cardName);
    await page.waitForFunction(isKeptCardInView, undefined, { polling: 500 });
  },
);
