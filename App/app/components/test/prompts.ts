import { ActionSheetIOS, Alert } from 'react-native';

import { act, waitFor } from '@testing-library/react-native';

// The system draws these on a phone, so tests answer them through spies.
export const alerts = jest.spyOn(Alert, 'alert');
const menus = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions');

beforeEach(() => {
  alerts.mockReset().mockImplementation(() => {});
  menus.mockReset().mockImplementation(() => {});
});

/** Presses a button of the next `useConfirm` question, and returns its words. */
export async function answerQuestion(label: string) {
  await waitFor(() => expect(alerts).toHaveBeenCalled());
  const [title, message, buttons = []] = alerts.mock.lastCall!;
  alerts.mockClear();
  expect(buttons.map(button => button.text)).toContain(label);
  await act(async () =>
    buttons.find(button => button.text === label)?.onPress?.(),
  );
  return { title, message };
}

/** Picks an option of the next `useActionMenu` menu, and returns its labels. */
export async function chooseOption(label: string) {
  await waitFor(() => expect(menus).toHaveBeenCalled());
  const [{ options }, choose] = menus.mock.lastCall!;
  menus.mockClear();
  expect(options).toContain(label);
  await act(async () => choose(options.indexOf(label)));
  return options;
}
