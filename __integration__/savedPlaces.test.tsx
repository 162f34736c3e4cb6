import { screen } from '@testing-library/react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, openCard, pressButton, pullToRefresh, typeText } from '../test/actions';
import { buildAnswer } from '../test/builders/chat';
import { buildRouteAnswer } from '../test/builders/journey';
import { seedPlaces } from '../test/builders/saved';
import { createFakeLocator } from '../test/fakes/fakeLocator';
import { renderApp, restartApp } from '../test/render';

const CHANGI = { name: 'Changi Airport', lat: 1.3574, lng: 103.9884 };
const POSITION = { lat: 1.3705, lng: 103.845 };
const BLOCK = { name: '123 Ang Mo Kio Avenue 6', ...POSITION };
const BLOCK_ADDRESS = '123 Ang Mo Kio Avenue 6, Singapore 560123';

function buildAnswerFrom(from) {
  const answer = buildRouteAnswer({ from, to: CHANGI }, { intent: 'route', from, to: CHANGI });
  return { ...answer, text: `From ${from.name}, it takes 50 min.` };
}

/** Routes from the request's saved place, or reports the word before "to" as an unknown name. */
function answerLikeServer({ body: { text, savedPlaces = [], selectedQuery } }) {
  if (selectedQuery) return buildAnswerFrom(selectedQuery.from ?? CHANGI);
  const [from] = savedPlaces.map(({ placeholder, lat, lng }) => ({ name: placeholder, lat, lng }));
  if (from) return buildAnswerFrom(from);
  const name = text.match(/(\w+) to /)?.[1];
  return buildAnswer({ clarification: name && { kind: 'savedPlace', name } });
}

const responses = {
  '/ask': answerLikeServer,
  '/geocode': { results: [{ ...BLOCK, address: BLOCK_ADDRESS }] },
};

async function saveSearchedAddress() {
  await typeText('Address', '560123');
  await pressButton(BLOCK.name);
  await pressButton('Save');
}

async function startNewPlace(name) {
  await pressButton('Saved');
  await pressButton('Add place');
  await typeText('Name', name);
}

async function addPlace(name) {
  await startNewPlace(name);
  await saveSearchedAddress();
  await pressButton('Chat');
}

async function selectPlaceAction(name, action) {
  await pressButton('Saved');
  await pressButton(`Options for ${name}`);
  await pressButton(action);
}

it('acceptance check 4: "home to changi" gives a route from the saved address', async () => {
  const { api } = await renderApp({ responses });
  await addPlace('home');

  await askQuestion('home to changi');

  expect(api.listRequests('/ask')[0].body).toEqual({
    text: '{0} to changi',
    lang: 'en',
    savedPlaces: [{ placeholder: '{0}', ...POSITION }],
  });
  expect(screen.getByText('From home, it takes 50 min.')).toBeOnTheScreen();
  expect(screen.getByTestId('card-route')).toHaveTextContent(/home/);
});

describe('unknown name', () => {
  it('acceptance check 5: "office to bedok" prompts to save "office"', async () => {
    await renderApp({ responses });

    await askQuestion('office to bedok');

    expect(screen.getByRole('button', { name: 'Save “office”' })).toBeOnTheScreen();
  });

  it.each(['office', 'HQ'])('asks the question again once it is saved as "%s"', async (name) => {
    await renderApp({ responses });
    await askQuestion('office to bedok');

    await pressButton('Save “office”');
    await typeText('Name', name);
    await saveSearchedAddress();

    expect(screen.getByText(`From ${name}, it takes 50 min.`)).toBeOnTheScreen();
  });

  it('uses a saved place that the context of its name had hidden', async () => {
    seedPlaces('Gym');
    await renderApp({ responses });

    await askQuestion('jialat gym to changi');

    expect(screen.getByText('From Gym, it takes 50 min.')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it('sends no saved name or address in any /ask request', async () => {
    const [{ lat, lng }] = seedPlaces('Ah Ma', 'Home');
    const query = { intent: 'route', from: { name: '{0}', lat, lng }, to: CHANGI };
    const options = [{ label: '{0} to the airport', detail: '', query }];
    const picker = buildAnswer({ query, clarification: { kind: 'picker', options } });
    const failure = new ApiError('timeout', 'POST /ask failed');
    const { api } = await renderApp({
      responses: { '/ask': [failure, picker, failure, answerLikeServer] },
    });

    await askQuestion("AH MA's place to changi");
    await pressButton('Retry');
    await pressButton('Ah Ma to the airport');
    await pressButton('Retry');
    await openCard('route');
    await pullToRefresh();
    await pressButton('Back');
    await askQuestion('回家');
    await askQuestion('and from 52 Cassia Crescent?');
    await selectPlaceAction('Home', 'Directions');

    expect(api.listRequests('/ask').length).toBeGreaterThanOrEqual(8);
    expect(JSON.stringify(api.requests)).not.toMatch(/ah ?ma|home|家|cassia|39005/i);
  });

  it('masks an address that was asked about before it was saved', async () => {
    const { api } = await renderApp({
      responses: { ...responses, '/ask': [buildAnswerFrom(BLOCK), answerLikeServer] },
    });
    await askQuestion('blk 123 amk ave 6 to changi');
    await addPlace('Home');

    await askQuestion('by bus?');
    await openCard('route');
    await pullToRefresh();

    expect(api.requests.at(-1).body.selectedQuery.from).toEqual({ name: '{0}', ...POSITION });
    expect(JSON.stringify(api.listRequests('/ask'))).not.toContain('Ang Mo Kio');
  });

  it('does not send the coordinates of a deleted place with a follow-up', async () => {
    seedPlaces('Home');
    const { api } = await renderApp({ responses });
    await askQuestion('home to changi');
    await selectPlaceAction('Home', 'Delete');
    await pressButton('Chat');

    await askQuestion('by bus?');

    expect(api.requests.at(-1).body).toEqual({ text: 'by bus?', lang: 'en', savedPlaces: [] });
  });
});

describe('history', () => {
  it('shows the new name of a renamed place', async () => {
    seedPlaces('Home');
    await renderApp({ responses });
    await askQuestion('home to changi');

    await selectPlaceAction('Home', 'Rename or edit');
    await typeText('Name', 'Old flat');
    await pressButton('Save');
    await pressButton('Chat');

    expect(screen.getByText('From Old flat, it takes 50 min.')).toBeOnTheScreen();
  });

  it('keeps the name of a deleted place after another is added', async () => {
    seedPlaces('Home');
    const { storage } = await renderApp({ responses });
    await askQuestion('home to changi');

    await selectPlaceAction('Home', 'Delete');
    await restartApp(storage, { responses });
    await addPlace('Gym');

    expect(screen.getByText('From Home, it takes 50 min.')).toBeOnTheScreen();
  });
});

describe('place editor', () => {
  it.each([
    ['  ', 'Enter a name with at least one letter.'],
    ['30', 'Enter a name with at least one letter.'],
    ['x'.repeat(21), 'Keep it within 20 characters.'],
    ['HOME ', 'You already have a place with this name.'],
    ['Gym', 'Choose an address, or use your current location.'],
  ])('rejects the name "%s" with no address', async (name, expectedError) => {
    seedPlaces('Home');
    await renderApp();
    await startNewPlace(name);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('saves the current location while offline', async () => {
    const locator = createFakeLocator(POSITION, 'undetermined');
    await renderApp({ isOnline: false, adapters: { locator } });
    await startNewPlace('Gym');

    await pressButton('Use current location');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Gym' })).toHaveTextContent(/1.3705, 103.8450/);
  });

  it('reports a denied location permission', async () => {
    await renderApp();
    await startNewPlace('Gym');

    await pressButton('Use current location');

    expect(screen.getByText(/can't use your location/)).toBeOnTheScreen();
  });

  it.each([
    [{ results: [] }, /No address found/],
    [new ApiError('server', 'GET /geocode failed'), /Couldn't search/],
  ])('reports the search response %j', async (response, expectedText) => {
    await renderApp({ responses: { '/geocode': response } });
    await startNewPlace('Gym');

    await typeText('Address', 'zzzz');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('restores a deleted place with Undo', async () => {
  const [{ address }] = seedPlaces('Gym');
  await renderApp();

  await selectPlaceAction('Gym', 'Delete');
  expect(screen.queryByText(address)).not.toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText(address)).toBeOnTheScreen();
});
