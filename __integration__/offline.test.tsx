import { screen } from '@testing-library/react-native';

import { askQuestion, pressButton, typeText } from '../test/actions';
import { buildBusAnswer } from '../test/builders/arrivals';
import { buildAnswer } from '../test/builders/chat';
import { setOnline } from '../test/device';
import { renderApp, restartApp } from '../test/render';

it('acceptance check 8: in airplane mode the history and a banner show, and sending is disabled', async () => {
  const { storage } = await renderApp({ responses: { '/ask': buildBusAnswer() } });
  await askQuestion('30 at 81189');

  const { api } = await restartApp(storage, { isOnline: false });
  await askQuestion('circle line ok?');

  expect(screen.getByText('30 at 81189')).toBeOnTheScreen();
  expect(screen.getByTestId('card-busArrival')).toHaveTextContent(/as of 08:10/);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(api.requests).toEqual([]);
});

it('disables the options of a picker', async () => {
  const options = [{ label: 'Dakota Stn', detail: '81181', query: { intent: 'busArrival' } }];
  await renderApp({
    responses: { '/ask': buildAnswer({ clarification: { kind: 'picker', options } }) },
  });
  await askQuestion('30 dakota');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Dakota Stn' })).toBeDisabled();
});

it('keeps the draft through a restart and sends it once online', async () => {
  const { storage } = await renderApp({ isOnline: false });
  await typeText('Your question', '30 dakota');

  const { api } = await restartApp(storage, { isOnline: false });
  expect(screen.getByDisplayValue('30 dakota')).toBeOnTheScreen();

  await setOnline(true);
  await pressButton('Send');
  expect(api.requests).toMatchObject([{ body: { text: '30 dakota' } }]);
});
