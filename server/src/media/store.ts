import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Stores the files of each upload under its media id. */
export interface MediaStore {
  /** Copies `sourcePath` in. A reader never sees a partly written file. */
  putFile(mediaId: string, fileName: string, sourcePath: string): Promise<void>;
  /** Returns null when the file does not exist. */
  getFileSize(mediaId: string, fileName: string): Promise<number | null>;
  openFile(mediaId: string, fileName: string, range?: ByteRange): Promise<Readable>;
  deleteFile(mediaId: string, fileName: string): Promise<void>;
  deleteAllFiles(mediaId: string): Promise<void>;
}
