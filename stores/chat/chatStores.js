import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { createAccountStore } from '../accountStores';

const KEPT_THREADS = 20;
const KEPT_MESSAGES = 40;
const WRITE_DELAY_MS = 500;

const latestOf = ({ messages }) => messages.at(-1)?.createdAt ?? '';

function worthKeeping(threads) {
  const recent = Object.entries(threads).sort(([, a], [, b]) => latestOf(b).localeCompare(latestOf(a)));
  return Object.fromEntries(
    recent.slice(0, KEPT_THREADS).map(([id, { conversation, messages, version, epoch, hasOlder }]) => {
      const kept = messages.slice(-KEPT_MESSAGES);
      return [
        id,
        { conversation, messages: kept, version, epoch, hasOlder: hasOlder || kept.length < messages.length },
      ];
    }),
  );
}

/** A busy group changes many times a second, so writes are gathered. Emptying is never put off. */
function gatheringStorage() {
  let timer = null;
  let latest;
  function write(name) {
    clearTimeout(timer);
    timer = null;
    const state = { threads: worthKeeping(latest.state.threads) };
    return AsyncStorage.setItem(name, JSON.stringify({ ...latest, state }));
  }
  return {
    getItem: async (name) => JSON.parse(await AsyncStorage.getItem(name)),
    setItem(name, value) {
      latest = value;
      if (Object.keys(value.state.threads).length === 0) return write(name);
      timer ??= setTimeout(write, WRITE_DELAY_MS, name);
    },
  };
}

export const useOutboxStore = createAccountStore(
  'chatOutbox',
  { pending: [] },
  { countUnsent: ({ pending }) => pending.length },
);

/** Recent conversations, which can be read offline. */
export const useHistoryStore = createAccountStore('chatHistory', { threads: {} }, { storage: gatheringStorage() });

export const NOTIFICATION_LIST = 'notifications';

/** What is true only for the moment. `onScreen` is a conversation's id or `NOTIFICATION_LIST`, while that is in front. */
export const usePassingStore = create(() => ({ typing: [], progress: {}, wishedReactions: {}, onScreen: null }));
