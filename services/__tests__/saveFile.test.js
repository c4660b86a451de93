import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { deviceFiles } from '../media/deviceFiles';
import { saveFromServer } from '../saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const download = jest.spyOn(File, 'downloadFileAsync');
const saveExport = () => saveFromServer('/me/export', 'my-data.zip', 'application/zip');

test('an export goes to the share sheet, and its copy is erased with the account’s other files', async () => {
  download.mockImplementation(async (_url, file) => (await file.write('archive'), file));
  await saveExport();
  const copy = new File(Sharing.shareAsync.mock.lastCall[0]);
  expect([copy.name, copy.exists]).toEqual(['my-data.zip', true]);
  await deviceFiles.wipe();
  expect(copy.exists).toBe(false);
});
