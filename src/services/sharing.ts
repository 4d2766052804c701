export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** The system share sheet. Both methods also resolve when the athlete dismisses it. */
export interface Sharing {
  shareLink(message: string, url: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
