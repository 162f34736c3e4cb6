import { screen } from '@testing-library/react-native';

import { askQuestion, pressButton, pressControl } from '../test/actions';
import { buildAnswer } from '../test/builders/chat';
import { seedBookmarks, seedPlaces } from '../test/builders/saved';
import { advanceTime } from '../test/device';
import { createFakeLocator } from '../test/fakes/fakeLocator';
import { renderApp } from '../test/render';

const POSITION = { lat: 1.3085, lng: 103.8889 };
const QUERY = { intent: 'places', searchTerm: 'chicken rice' };
const AREA_PROMPT = 'Where are you now? Tell me an area, a station or a bus stop.';
const RESULT_TEXT = 'The nearest is 120 m away.';

function answerLikeServer({ body: { text, location, previousQuery } }) {
  const isNearMe = text.endsWith('near me');
  if (isNearMe && !location) {
    return buildAnswer({ text: AREA_PROMPT, query: QUERY, clarification: { kind: 'location' } });
  }
  return buildAnswer(isNearMe || previousQuery?.searchTerm ? { text: RESULT_TEXT } : {});
}

function renderWithLocator(locator) {
  return renderApp({ responses: { '/ask': answerLikeServer }, adapters: { locator } });
}

it('acceptance check 6: with location denied, "chicken rice near me" asks for an area', async () => {
  await renderWithLocator(createFakeLocator());

  await askQuestion('chicken rice near me');

  expect(screen.getByText(AREA_PROMPT)).toBeOnTheScreen();
});

it('completes the original question with the area that the user replies', async () => {
  const { api } = await renderWithLocator(createFakeLocator());
  await askQuestion('chicken rice near me');

  await askQuestion('dakota');

  expect(api.requests.at(-1).body).toMatchObject({ text: 'dakota', previousQuery: QUERY });
  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
});

it('offers a saved place as the reply', async () => {
  seedPlaces('Home');
  const { api } = await renderWithLocator(createFakeLocator());
  await askQuestion('chicken rice near me');

  await pressButton('Home');

  expect(api.requests.at(-1).body).toMatchObject({ text: '{0}', previousQuery: QUERY });
});

it('does not prompt at launch, in Settings or for a question that needs no position', async () => {
  seedBookmarks({});
  const locator = createFakeLocator(POSITION, 'undetermined');
  await renderWithLocator(locator);

  await askQuestion('circle line ok?');
  await pressButton('Settings');

  expect(locator.requestPermission).not.toHaveBeenCalled();
});

it('prompts on the first "near me" question and answers it from the position', async () => {
  const { api } = await renderWithLocator(createFakeLocator(POSITION, 'undetermined'));

  await askQuestion('chicken rice near me');

  expect(api.requests.at(-1).body.location).toEqual(POSITION);
  expect(screen.getByTestId('bot-message')).toHaveTextContent(RESULT_TEXT);
});

it('does not prompt again after a denial', async () => {
  const locator = createFakeLocator(undefined, 'undetermined');
  await renderWithLocator(locator);

  await askQuestion('chicken rice near me');
  await askQuestion('laksa near me');

  expect(locator.requestPermission).toHaveBeenCalledTimes(1);
});

it('sends the position in the first request once it is permitted', async () => {
  const { api } = await renderWithLocator(createFakeLocator(POSITION));

  await askQuestion('chicken rice near me');

  expect(api.requests).toMatchObject([{ body: { location: POSITION } }]);
});

it('asks for an area without reading the position when location is off', async () => {
  const locator = createFakeLocator(POSITION);
  await renderWithLocator(locator);
  await pressButton('Settings');
  await pressControl('switch', 'Use my location');
  await pressButton('Chat');

  await askQuestion('chicken rice near me');

  expect(screen.getByText(AREA_PROMPT)).toBeOnTheScreen();
  expect(locator.getPosition).not.toHaveBeenCalled();
});

it('does not resend an earlier position after location is turned off', async () => {
  const near = { name: 'Your location', isUserLocation: true, ...POSITION };
  const responses = { '/ask': () => buildAnswer({ query: { ...QUERY, near } }) };
  const { api } = await renderApp({ responses });
  await askQuestion('chicken rice near me');
  await pressButton('Settings');
  await pressControl('switch', 'Use my location');
  await pressButton('Chat');

  await askQuestion('and laksa?');

  expect(JSON.stringify(api.requests.at(-1))).not.toContain(String(POSITION.lat));
});

it.each([
  ['fails', () => Promise.reject(new Error('Location services are disabled')), AREA_PROMPT],
  ['never arrives', () => new Promise(() => {}), AREA_PROMPT],
  ['takes 3 s', () => new Promise((resolve) => setTimeout(resolve, 3000, POSITION)), RESULT_TEXT],
])('replies within 6 s when the position fix %s', async (_case, getPosition, expectedText) => {
  await renderWithLocator({ ...createFakeLocator(POSITION), getPosition });

  await askQuestion('chicken rice near me');
  await advanceTime(6000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('links from Settings to the system settings when the permission is denied', async () => {
  const locator = createFakeLocator();
  await renderWithLocator(locator);
  await pressButton('Settings');

  await pressButton('Location is blocked');

  expect(locator.openSettings).toHaveBeenCalled();
});
