import { download } from './media/download';

// The browser reads the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

export async function saveFromServer(path, fileName) {
  const { uri, release } = await download(path);
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  setTimeout(release, KEEP_ADDRESS_MS);
}
