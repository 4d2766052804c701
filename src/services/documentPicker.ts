export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  /** Rejects when the file cannot be copied or is not valid UTF-8. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null when the athlete cancels. */
  pickCsv(): Promise<PickedDocument | null>;
}
