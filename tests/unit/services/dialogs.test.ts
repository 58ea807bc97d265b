import { Alert } from 'react-native';
import { nativeDialogs } from '../../../src/services/dialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockReturnValue(undefined);
  const answer = nativeDialogs.requestConfirmation({
    title: 'Discard changes?',
    message: 'Your edits will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
  const [, , [cancelButton, confirmButton], options] = alertSpy.mock.lastCall;
  return { answer, cancelButton, confirmButton, options };
}

test('shows a dismissible alert with a cancel and a destructive button', () => {
  openDialog();
  expect(Alert.alert).toHaveBeenLastCalledWith(
    'Discard changes?',
    'Your edits will be lost.',
    [
      { text: 'Keep editing', style: 'cancel', onPress: expect.any(Function) },
      { text: 'Discard', style: 'destructive', onPress: expect.any(Function) },
    ],
    { cancelable: true, onDismiss: expect.any(Function) },
  );
});

test.each([
  ['confirming', true, ({ confirmButton }) => confirmButton.onPress()],
  ['cancelling', false, ({ cancelButton }) => cancelButton.onPress()],
  ['dismissing', false, ({ options }) => options.onDismiss()],
])('%s resolves with %s', async (_action, expectedResult, closeDialog) => {
  const dialog = openDialog();
  closeDialog(dialog);
  await expect(dialog.answer).resolves.toBe(expectedResult);
});
