import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

export const storageKey = (name) => `community.${name}.v1`;

export const persisted = (name) => ({ name: storageKey(name), storage: createJSONStorage(() => AsyncStorage) });
