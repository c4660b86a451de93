jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  const digestStringAsync = async (algorithm, text) => hash(algorithm, text);
  return { CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digestStringAsync, randomUUID };
});

jest.mock('expo-image', () => {
  const { createElement } = require('react');
  const Image = (props) => createElement('ExpoImage', props);
  return { Image: Object.assign(Image, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }) };
});

jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => kept.set(key, value),
    deleteItemAsync: async (key) => kept.delete(key),
  };
});

jest.mock('expo-video', () => {
  const { useState } = require('react');
  function createPlayer(source, setUp) {
    const player = { source, play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove() {} }) };
    setUp?.(player);
    return player;
  }
  const useVideoPlayer = (source, setUp) => useState(() => createPlayer(source, setUp))[0];
  return { VideoView: 'VideoView', useVideoPlayer };
});

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
