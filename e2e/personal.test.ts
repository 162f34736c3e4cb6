import { askQuestion, getCardText, openTab, pressButton } from './harness/appPage';
import { setUpBrowser } from './harness/setUpBrowser';

const openApp = setUpBrowser();

const POSTAL_CODE = '560123';
const POSTAL_CODE_POSITION = { lat: 1.3705, lng: 103.845 };

async function saveAddress(page) {
  await page.getByLabel('Address', { exact: true }).fill(POSTAL_CODE);
  await pressButton(page, new RegExp(POSTAL_CODE));
  await pressButton(page, 'Save');
}

it('acceptance check 3: in auto mode a Chinese question gets a Chinese reply and card', async () => {
  const page = await openApp();

  await askQuestion(page, '81189的30号巴士几时到');

  expect(await page.getByTestId('bot-message').innerText()).toMatch(/^[^\n]*巴士/);
  expect(await getCardText(page, 'busArrival')).toMatch(/开往.*首班.*仅为预估$/s);
});

it('acceptance check 4: "home to changi" gives a route from the saved address', async () => {
  const page = await openApp();
  await openTab(page, 'Saved');
  await pressButton(page, 'Add place');
  await page.getByLabel('Name', { exact: true }).fill('home');
  await saveAddress(page);
  await openTab(page, 'Chat');

  const [response] = await Promise.all([
    page.waitForResponse('**/ask'),
    askQuestion(page, 'home to changi'),
  ]);

  expect(await getCardText(page, 'route')).toMatch(/To Changi.*From home/s);
  expect((await response.json()).cards[0].payload.from).toMatchObject(POSTAL_CODE_POSITION);
  expect(response.request().postData()).not.toMatch(/home|Ang Mo Kio|560123/i);
});

it('acceptance check 5: "office to bedok" prompts to save "office", then gives the route', async () => {
  const page = await openApp();

  await askQuestion(page, 'office to bedok');
  await pressButton(page, /^Save “office”/);
  await saveAddress(page);

  expect(await getCardText(page, 'route')).toMatch(/To Bedok.*From office/s);
});

it('acceptance check 6: with location denied, "chicken rice near me" asks for an area', async () => {
  const page = await openApp();

  await askQuestion(page, 'chicken rice near me');
  expect(await page.getByTestId('bot-message').innerText()).toMatch(/Tell me an area/);

  await askQuestion(page, 'dakota');
  expect(await getCardText(page, 'places')).toMatch(/chicken rice.*Dakota/is);
});

it('answers "chicken rice near me" from the position when location is permitted', async () => {
  const page = await openApp({ location: { lat: 1.3085, lng: 103.8889 } });

  await askQuestion(page, 'chicken rice near me');

  expect(await getCardText(page, 'places')).toMatch(/chicken rice/i);
});
