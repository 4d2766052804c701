import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { documentPicker } from '../documentPicker';
import { mediaPicker } from '../mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-fs', () => ({ readFile: async () => 'Date,Reps', unlink: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('media picker', () => {
  test.each([
    { response: { didCancel: true }, status: 'cancelled' },
    { response: { assets: [] }, status: 'cancelled' },
    { response: { errorCode: 'permission' }, status: 'denied' },
    { response: { errorCode: 'camera_unavailable' }, status: 'unavailable' },
  ])('maps $response to $status', async ({ response, status }) => {
    launchCamera.mockResolvedValue(response);

    expect(await mediaPicker.pickPhotos('camera', 1)).toEqual({ status });
  });

  test('throws for any other error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'No space' });

    await expect(mediaPicker.pickPhotos('library', 1)).rejects.toThrow('No space');
  });

  test('does not open the camera when iOS blocks it', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await mediaPicker.pickVideo('camera', 60)).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('returns at most maxCount photos', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///1' }, { uri: 'file:///2' }] });

    expect((await mediaPicker.pickPhotos('library', 1)).items).toHaveLength(1);
  });

  test("reports a video's duration and size", async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///1', duration: 61, fileSize: 900 }],
    });

    expect((await mediaPicker.pickVideo('library', 60)).items).toMatchObject([
      { durationSec: 61, sizeBytes: 900 },
    ]);
  });
});

describe('document picker', () => {
  test('maps a cancellation to null', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickCsv()).toBeNull();
  });

  test('rethrows any other error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(documentPicker.pickCsv()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('copies a document once, however often it is read', async () => {
    pick.mockResolvedValue([{ uri: 'file:///picked.csv', name: 'picked.csv', size: 9 }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///import.csv' }]);
    const document = await documentPicker.pickCsv();

    await document.readText();

    expect(await document.readText()).toBe('Date,Reps');
    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  });
});
