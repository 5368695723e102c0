import { act, fireEvent, screen } from '@testing-library/react-native';

export const typeInField = async (label, text) => {
  const fields = await screen.findAllByLabelText(label);
  // A sheet can have the same label as its one field.
  await act(async () => fireEvent.changeText(fields.at(-1), text));
};

/** iOS unfolds its picker from a row; Android shows it at once. */
export const pickOption = async (label, value) => {
  await screen.findByText(label);
  const row = screen.queryByRole('button', { name: new RegExp(`^${label}, `) });
  if (row) {
    await act(async () => fireEvent.press(row));
  }
  await act(async () =>
    fireEvent(screen.getByLabelText(label), 'valueChange', value),
  );
};
