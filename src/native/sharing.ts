import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../services/sharing';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** The receiving app can read a file after the sheet closes, so the next share deletes it. */
async function resetShareDirectory(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) await unlink(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
}

export const sharing: Sharing = {
  async shareLink(message, url) {
    // As text, because share targets drop a `url` whose scheme they do not know.
    await Share.open({ message: `${message}\n${url}`, failOnCancel: false });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    await resetShareDirectory();
    await writeFile(`${SHARE_DIRECTORY}/${name}`, content, encoding);
    const url = `file://${SHARE_DIRECTORY}/${encodeURIComponent(name)}`;
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
};
