import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_VIDEO_BYTES } from '@traction/core/api/media';
import { recordRoutes } from '@traction/core/api/records';
import { createArenaDevice } from './arenaFixtures';

async function renderFormWithVideo(videoFields = {}) {
  const device = createArenaDevice();
  const video = {
    uri: 'file:///set.mov',
    sizeBytes: 1000,
    durationSec: 14,
    appendToForm: jest.fn(),
    ...videoFields,
  };
  device.services.mediaPicker.pickVideo.mockResolvedValue({ status: 'picked', items: [video] });
  await device.renderScreen('SubmitRecord', { params: { skillId: 'front-lever', value: 12 } });
  await fireEvent.press(await screen.findByRole('button', { name: /^Film or choose a video/ }));
  await fireEvent.press(screen.getByRole('button', { name: /library/i }));
  return { ...device, video };
}

const getSendButton = () => screen.getByRole('button', { name: 'Send for validation' });

test('refuses a video above the size limit', async () => {
  await renderFormWithVideo({ sizeBytes: MAX_VIDEO_BYTES + 1 });

  expect(await screen.findByText('A video can be up to 1000 MB.')).toBeOnTheScreen();
});

test('refuses a hold that is longer than the video', async () => {
  await renderFormWithVideo({ durationSec: 9 });

  await fireEvent.press(getSendButton());

  expect(await screen.findByText('A hold cannot be longer than its video.')).toBeOnTheScreen();
});

test('explains that sending needs a connection', async () => {
  const { services } = await renderFormWithVideo();

  await act(() => services.network.setOnline(false));

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('checks the pending limit again before uploading', async () => {
  const { api, video } = await renderFormWithVideo();
  api.on(recordRoutes.listOwnRecords, () => ({ items: [], nextCursor: null, pendingCount: 3 }));

  await fireEvent.press(getSendButton());

  expect(await screen.findByRole('button', { name: 'My records' })).toBeOnTheScreen();
  expect(video.appendToForm).not.toHaveBeenCalled();
});
