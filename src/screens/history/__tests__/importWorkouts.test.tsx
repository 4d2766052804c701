import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSessionDay } from '@traction/core/history/calendar';
import { pressButton, renderHistoryScreen } from './renderHistoryScreen';

const UNIT_QUESTION = 'Which unit are the loads in?';

async function pickCsv(text, sizeBytes = text.length) {
  const { services, server } = await renderHistoryScreen('ImportWorkouts');
  services.documentPicker.pickCsv.mockResolvedValue({
    name: 'log.csv',
    sizeBytes,
    readText: async () => text,
  });
  await pressButton('Choose a CSV file');
  return server;
}

async function importWorkout(server) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Import 1 workout' })).toBeEnabled(),
  );
  await pressButton('Import 1 workout');
  await waitFor(() => expect(server.listSessions()).toHaveLength(1));
  return server.listSessions()[0];
}

test('does not ask for a unit that the file names', async () => {
  await pickCsv('Date,Exercise Name,Weight (kg),Reps\n2026-03-02,Dip,10,5');

  await screen.findByText('Import 1 workout');

  expect(screen.queryByText(UNIT_QUESTION)).toBeNull();
});

test('converts weights from the chosen unit', async () => {
  const server = await pickCsv('Date,Exercise Name,Weight,Reps\n2026-03-02,Dip,45,5');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Pounds' }));
  await screen.findByRole('radio', { name: 'Pounds', checked: true });

  expect((await importWorkout(server)).sets).toMatchObject([{ loadKg: 20.4117 }]);
});

test('asks for the order of an ambiguous date, naming its line', async () => {
  const server = await pickCsv('Date,Exercise Name,Reps\n03/04/2026,Dip,5');
  await screen.findByText('Line 2: “03/04/2026” can be read in two ways.');

  await pressButton(/The day/);

  expect(getSessionDay(await importWorkout(server))).toBe('2026-04-03');
});

test('explains a file that is not a workout export', async () => {
  await pickCsv('name,price\napple,3');

  expect(await screen.findByText(/^Line 1: these are not the column names/)).toBeOnTheScreen();
});

test('refuses a file over the size limit', async () => {
  await pickCsv('', 40_000_000);

  expect(await screen.findByText(/over 30 MB/)).toBeOnTheScreen();
});

test('asks for UTF-8 when the file cannot be decoded', async () => {
  const { services } = await renderHistoryScreen('ImportWorkouts');
  const readText = () => Promise.reject(new Error('Invalid continuation byte'));
  services.documentPicker.pickCsv.mockResolvedValue({ name: 'log.csv', sizeBytes: 9, readText });

  await pressButton('Choose a CSV file');

  expect(await screen.findByText(/CSV UTF-8/)).toBeOnTheScreen();
});
