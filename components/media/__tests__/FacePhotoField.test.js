import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { cachedFile } from '../../../jest/device';
import { renderScreen } from '../../../jest/render';
import { FacePhotoField } from '../FacePhotoField';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

test('only the framed square of a picked photo is sent, and both copies are then erased', async () => {
  const size = { width: 4000, height: 3000 };
  const [picked, square] = [cachedFile('ImagePicker', 'whole.jpg'), cachedFile('ImageManipulator', 'square.jpg')];
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: picked.uri, type: 'image', ...size }] });
  const rendered = { ...size, saveAsync: async () => ({ uri: square.uri }) };
  const editing = { crop: jest.fn(), resize: jest.fn(), renderAsync: async () => rendered };
  ImageManipulator.manipulate.mockReturnValue(editing);
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '{"id":"face"}' });
  const onChange = jest.fn();

  renderScreen(() => <FacePhotoField onChange={onChange} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a photo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Use this photo' }));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith({ id: 'face' }));

  expect(editing.crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
  expect(upload.mock.contexts.map(({ uri }) => uri)).toEqual([square.uri]);
  expect([picked.exists, square.exists]).toEqual([false, false]);
});
