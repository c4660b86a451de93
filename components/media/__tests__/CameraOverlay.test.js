import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking, Modal, Platform } from 'react-native';

import { cachedFile, moveApp } from '../../../jest/device';
import { renderScreen } from '../../../jest/render';
import { pickMedia } from '../../../services/media/picker';
import { CameraOverlay } from '../CameraOverlay';

const mockLens = { takePictureAsync: jest.fn(), recordAsync: jest.fn(), stopRecording: jest.fn() };
jest.mock('expo-camera', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  function CameraView({ ref, onCameraReady, ...props }) {
    useImperativeHandle(ref, () => mockLens);
    useEffect(() => void onCameraReady());
    return createElement('CameraView', props);
  }
  const Camera = {
    requestCameraPermissionsAsync: jest.fn(),
    getCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  };
  return { Camera, CameraView };
});

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openCamera({ granted = true, kinds = ['photo', 'video'] } = {}) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  const result = pickMedia({ source: 'camera', kinds });
  renderScreen(CameraOverlay);
  await act(async () => {});
  return { result };
}

function nextPhoto(name) {
  const file = cachedFile('Camera', name);
  mockLens.takePictureAsync.mockResolvedValueOnce({ uri: file.uri, width: 3, height: 4 });
  return file;
}

/** Starts a clip, and returns the function by which the phone finishes it. */
async function startClip(file) {
  const recording = {};
  mockLens.recordAsync.mockReturnValueOnce(new Promise((resolve) => Object.assign(recording, { resolve })));
  await press('Start recording');
  return () => act(async () => recording.resolve({ uri: file.uri }));
}

beforeEach(() => jest.clearAllMocks());

test('a retaken photo is erased, the chosen one is handed over, and the microphone is never asked for', async () => {
  const { result } = await openCamera();
  const [first, second] = [nextPhoto('first.jpg'), nextPhoto('second.jpg')];
  for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo']) await press(name);
  expect(await result).toMatchObject([{ uri: second.uri, kind: 'photo', width: 3, height: 4 }]);
  expect([first.exists, second.exists]).toEqual([false, true]);
  expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

test('without the microphone a clip is silent, and it is held to a minute', async () => {
  const { result } = await openCamera();
  await press('Switch to clips');
  expect(screen.UNSAFE_getByType('CameraView').props).toMatchObject({ mode: 'video', mute: true });
  const file = cachedFile('Camera', 'clip.mp4');
  const finish = await startClip(file);
  await press('Stop recording');
  expect(mockLens.stopRecording).toHaveBeenCalled();
  await finish();
  await press('Use clip');
  expect(await result).toMatchObject([{ uri: file.uri, kind: 'video' }]);
  expect(mockLens.recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
});

test('closing in the middle of a clip leaves no file', async () => {
  const { result } = await openCamera({ kinds: ['video'] });
  const file = cachedFile('Camera', 'abandoned.mp4');
  const finish = await startClip(file);
  await press('Close');
  await finish();
  expect([await result, file.exists]).toEqual([[], false]);
});

test('a refused camera leads to Settings, and starts when the member comes back having allowed it', async () => {
  await openCamera({ granted: false });
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await moveApp('active');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('a camera that failed can be tried again', async () => {
  await openCamera();
  mockLens.takePictureAsync.mockRejectedValueOnce(new Error('Failed to capture image'));
  await press('Take photo');
  await press('Retry');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('it is a modal, which hears the back button, only on Android', async () => {
  const { result } = await openCamera();
  const modals = screen.UNSAFE_queryAllByType(Modal);
  expect(modals).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await (modals[0] ? act(async () => modals[0].props.onRequestClose()) : press('Close'));
  expect(await result).toEqual([]);
});
