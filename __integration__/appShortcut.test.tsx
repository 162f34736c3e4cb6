import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';

import { pressButton, settleUpdates } from '../test/actions';
import { renderApp } from '../test/render';

const intentSource = readFileSync('plugins/appShortcut/OpenChatIntent.swift', 'utf8');
const [, shortcutUrl] = /URL\(string: "(.+)"\)/.exec(intentSource);

async function openCardReader() {
  await pressButton('More');
  await pressButton(/Check card balance/);
}

async function openSettingsTab() {
  fireEvent.press(screen.getByLabelText('Settings'));
  await settleUpdates();
}

it.each([
  ['with', shortcutUrl],
  ['without', null],
])("opens Chat on a cold start %s the shortcut's URL", async (_name, initialUrl) => {
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);

  await renderApp();

  expect(screen.getByTestId('question-input')).toBeVisible();
});

it.each([
  ['another tab', openSettingsTab],
  ['a detail screen', openCardReader],
])('returns to the existing Chat screen from %s', async (_name, leaveChat) => {
  await renderApp();
  await leaveChat();
  expect(screen.queryByTestId('question-input')).not.toBeOnTheScreen();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  await act(async () => handleUrl({ url: shortcutUrl }));
  await settleUpdates();

  expect(screen.getByTestId('question-input', { includeHiddenElements: true })).toBeVisible();
});
