import * as Sharing from 'expo-sharing';

import { download } from './media/download';

/** Downloads a file and offers it to the share sheet. */
export async function saveFromServer(path, fileName, mimeType) {
  // Not released: on Android the other app may read it after the sheet has closed. The next start erases it.
  const { uri } = await download(path, { fileName });
  await Sharing.shareAsync(uri, { mimeType });
}
