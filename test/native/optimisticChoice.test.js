import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, Segments } from '../../src/components/Common/index.js';
import { finishFrame } from '../support/native/renderApp.js';

const OPTIONS = [
  { value: 'flat', label: 'Flat' },
  { value: 'hip', label: 'Hip' },
];

const getOption = name => screen.getByRole('radio', { name });

/** Presses Hip on a control whose parent ignores the choice, and returns its `onChange`. */
const chooseHip = (onChange = jest.fn()) => {
  render(
    <>
      <Segments
        label="Roof"
        options={OPTIONS}
        value="flat"
        onChange={onChange}
      />
      <Button label="Save" onPress={() => {}} />
    </>,
  );
  fireEvent.press(getOption('Hip'));
  return onChange;
};

afterEach(finishFrame);

test('a choice is shown before onChange runs', () => {
  const onChange = chooseHip();

  expect(getOption('Hip')).toBeChecked();
  expect(onChange).not.toHaveBeenCalled();
});

test('a choice that the parent ignores is taken back', async () => {
  chooseHip();

  await finishFrame();

  expect(getOption('Flat')).toBeChecked();
});

test('a choice stays shown while an asynchronous onChange runs', async () => {
  chooseHip(() => new Promise(() => {}));

  await finishFrame();

  expect(getOption('Hip')).toBeChecked();
});

test('a choice is applied as soon as another control is touched', async () => {
  const onChange = chooseHip();

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'pressIn');

  expect(onChange.mock.calls).toEqual([['hip']]);
  await finishFrame();
});
