import type { DocumentPicker } from '../../../src/services/documentPicker';
import type {
  MediaPicker,
  MediaSource,
  PickedMedia,
  PickResult,
} from '../../../src/services/mediaPicker';
import { cameraPermissionControl } from '../controls';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: maxCount > 1,
      hidden: true,
    });
    function finishChoice(): void {
      resolve(Array.from(input.files ?? []).slice(0, maxCount));
      input.remove();
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    document.body.append(input);
    input.click();
  });
}

function readVideoDuration(uri: string): Promise<number | null> {
  return new Promise(resolve => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(null);
  });
}

async function toPickedMedia(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    sizeBytes: file.size,
    durationSec: file.type.startsWith('video/') ? await readVideoDuration(uri) : null,
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

async function pickMedia(
  source: MediaSource,
  accept: string,
  maxCount: number,
): Promise<PickResult> {
  if (source === 'camera' && cameraPermissionControl.get() === 'denied')
    return { status: 'denied' };
  const files = await chooseFiles(accept, maxCount);
  if (files.length === 0) return { status: 'cancelled' };
  return { status: 'picked', items: await Promise.all(files.map(toPickedMedia)) };
}

export const mediaPicker: MediaPicker = {
  pickPhotos: (source, maxCount) => pickMedia(source, 'image/*', maxCount),
  pickVideo: source => pickMedia(source, 'video/*', 1),
};

export const documentPicker: DocumentPicker = {
  async pickCsv() {
    const [file] = await chooseFiles('.csv,.tsv,.txt', 1);
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      // Like the phone's decoder, this rejects invalid UTF-8.
      readText: async () =>
        new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
    };
  },
};
