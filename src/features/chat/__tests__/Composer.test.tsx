import { screen } from '@testing-library/react-native';

import { askQuestion } from '../../../../test/actions';
import { renderWithProviders } from '../../../../test/render';
import { Composer } from '../Composer';

async function submitDraft(text) {
  const onSend = jest.fn();
  await renderWithProviders(<Composer disabled={false} onSend={onSend} />);
  await askQuestion(text);
  return onSend;
}

it('sends the trimmed draft', async () => {
  expect(await submitDraft('  30 dakota ')).toHaveBeenCalledWith('30 dakota');
});

it('disables the send button after sending', async () => {
  await submitDraft('30 dakota');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('ignores a blank draft', async () => {
  expect(await submitDraft('   ')).not.toHaveBeenCalled();
});

it('rejects a draft over 500 characters with an error', async () => {
  expect(await submitDraft('a'.repeat(501))).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(/500 characters/);
});
