import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions';
import { renderWithProviders } from '../../../../test/render';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchItem } from '../SwitchItem';
import { TextField } from '../TextField';

it('ignores a press on a loading Button', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" loading onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

it('exposes a SwitchItem as one switch that toggles on press', async () => {
  const onValueChange = jest.fn();
  await renderWithProviders(<SwitchItem title="Jokes" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

it('reports the pressed option of a SegmentedControl', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'nus', label: 'NUS' },
    { value: 'ntu', label: 'NTU' },
  ];
  await renderWithProviders(
    <SegmentedControl label="Campus" options={options} value="nus" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', { checked: false }));

  expect(onChange).toHaveBeenCalledWith('ntu');
});

it("replaces a TextField's hint with its error", async () => {
  await renderWithProviders(
    <TextField label="Name" hint="For example, Home" error="Enter a name" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('For example, Home')).not.toBeOnTheScreen();
});
