import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { CardType } from '../src/lib/chatCard';
import { advanceTime } from './device';

/** Flushes a response, then the render that it causes. Advances the clock by 100 ms. */
export async function settleUpdates(): Promise<void> {
  await advanceTime(50);
  await advanceTime(50);
}

export async function askQuestion(text: string): Promise<void> {
  fireEvent.changeText(screen.getByTestId('question-input'), text);
  fireEvent(screen.getByTestId('question-input'), 'submitEditing');
  await settleUpdates();
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of a field, then waits for a debounced search. */
export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(300);
  await settleUpdates();
}

/** Opens the detail screen of the chat's only card of `type`. */
export async function openCard(type: CardType): Promise<void> {
  fireEvent.press(screen.getByTestId(`card-${type}`));
  await settleUpdates();
}

export async function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settleUpdates();
}
