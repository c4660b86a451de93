import { act } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

/** Moves the app to `active`, `inactive` or `background`, and tells whoever is still listening. */
export function moveApp(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  AppState.currentState = state;
  return act(async () => listening.forEach(([, listener]) => listener(state)));
}

/** A file as the picker, the camera or the crop leaves it, in its own folder of the cache. */
export function cachedFile(folderName, name) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true, intermediates: true });
  const file = new File(folder, name);
  file.write('pixels');
  return file;
}
