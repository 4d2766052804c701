import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createTestDevice } from '../../../test/app/renderApp';
import { pressButton } from '../../../test/app/workoutScreens';
import { en } from '../../i18n/en';
import { navigationRef, openLink } from '../../navigation/links';

function countModals() {
  return screen.root.queryAll(view => view.type === 'Modal').length;
}

async function openExercisePicker() {
  await createTestDevice().renderScreen('Circuit');
  await pressButton(en.training.addExercise);
}

test('a sheet is hidden while a link covers its screen', async () => {
  await openExercisePicker();

  await act(() => openLink('traction://ladders'));

  expect(countModals()).toBe(0);
});

test('a sheet is shown again when its screen regains focus', async () => {
  await openExercisePicker();
  await act(() => openLink('traction://ladders'));

  await act(() => navigationRef.goBack());

  expect(countModals()).toBe(1);
});

test('opening a sheet dismisses the keyboard', async () => {
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await openExercisePicker();

  expect(dismiss).toHaveBeenCalledTimes(1);
  isVisible.mockRestore();
});

test('a covered form asks before a link discards its input', async () => {
  await createTestDevice().renderScreen('EditProfile');
  await fireEvent.changeText(screen.getByLabelText(en.accounts.profile.name), 'New name');
  await act(() => openLink('traction://ladders'));

  await act(() => openLink('traction://feed'));

  expect(await screen.findByText(en.common.discard.title)).toBeOnTheScreen();
});
