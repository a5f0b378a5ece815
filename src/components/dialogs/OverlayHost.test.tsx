import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { useDialogs } from '../../hooks/useDialogs';
import { AppError } from '../../utils/errors/AppError';
import { Button } from '../ui';

const CONFIRMATION = { title: 'Delete?', confirmLabel: 'Delete' };
const TEXT_REQUEST = { title: 'Rename', label: 'Name', confirmLabel: 'Save', initialText: 'a.txt' };

async function openDialog(showDialog) {
  function Trigger() {
    const dialogs = useDialogs();
    return <Button label="Open" onPress={() => showDialog(dialogs)} />;
  }
  const user = await renderWithServices(<Trigger />, await createTestServices());
  const pressButton = name => user.press(screen.getByRole('button', { name }));
  await pressButton('Open');
  return { pressButton };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation after %s with %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  const { pressButton } = await openDialog(dialogs => {
    dialogs.confirmAction(CONFIRMATION).then(onResult);
  });

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expected);
});

test('hides the screen from VoiceOver while a dialog is open', async () => {
  await openDialog(dialogs => dialogs.requestText({ ...TEXT_REQUEST, onSubmit: jest.fn() }));

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('keeps the typed text when submitting fails', async () => {
  const onSubmit = jest.fn().mockRejectedValue(new AppError('permissionDenied', 'EACCES'));
  const { pressButton } = await openDialog(dialogs =>
    dialogs.requestText({ ...TEXT_REQUEST, onSubmit }),
  );

  await pressButton('Save');

  expect(screen.getByText(/Permission denied/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a.txt');
});

test('never shows the technical message of an unexpected error', async () => {
  await openDialog(dialogs => dialogs.showError(new TypeError('undefined is not a function')));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
});
