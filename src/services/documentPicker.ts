export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null when the athlete cancels. */
  pickCsv(): Promise<PickedDocument | null>;
}
