import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { readFile, unlink } from 'react-native-fs';
import type { DocumentPicker } from '../services/documentPicker';

// Android's file providers disagree on the MIME type of a CSV file.
const ANDROID_CSV_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** A picked URI can point to a cloud provider, which react-native-fs cannot read. */
async function readDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.csv' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Document copy failed: copyError=${copy.copyError}`);
  try {
    return await readFile(copy.localUri, 'utf8');
  } finally {
    await unlink(copy.localUri);
  }
}

export const documentPicker: DocumentPicker = {
  async pickCsv() {
    try {
      const type = Platform.OS === 'ios' ? [types.csv, types.plainText].flat() : ANDROID_CSV_TYPES;
      const [{ uri, name, size }] = await pick({ type });
      // On iOS, copying moves the picked file, so it can be read only once.
      let text: Promise<string> | undefined;
      return { name: name ?? '', sizeBytes: size, readText: () => (text ??= readDocument(uri)) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
