import { Alert } from 'react-native';

import { requestConfirmation } from '@/device/confirmation';

function showConfirmation({ isDestructive = false } = {}) {
  const showAlert = jest.fn();
  jest.spyOn(Alert, 'alert').mockImplementation(showAlert);
  const result = requestConfirmation({
    title: 'Delete this tour?',
    message: 'Its receipts are deleted too.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive,
  });
  const [, , buttons, options] = showAlert.mock.lastCall;
  const getButton = (label) => buttons.find(({ text }) => text === label);
  return { result, getButton, options };
}

describe('requestConfirmation', () => {
  it.each([
    ['Delete', true],
    ['Keep', false],
  ])('resolves a press on %s to %s', async (label, expectedResult) => {
    const { result, getButton } = showConfirmation();

    getButton(label).onPress();

    expect(await result).toBe(expectedResult);
  });

  it('resolves to false when the dialog is dismissed', async () => {
    const { result, options } = showConfirmation();

    options.onDismiss();

    expect(await result).toBe(false);
  });

  it.each([
    [true, 'destructive'],
    [false, 'default'],
  ])('maps isDestructive %s to the %s button style', (isDestructive, expectedStyle) => {
    const { getButton } = showConfirmation({ isDestructive });

    expect(getButton('Delete').style).toBe(expectedStyle);
  });
});
