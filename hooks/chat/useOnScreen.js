import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePassingStore } from '../../stores/chat/chatStores';

/** Says what the member is looking at, so that no notice announces it. */
export function useOnScreen(id) {
  useFocusEffect(
    useCallback(() => {
      usePassingStore.setState({ onScreen: id });
      return () => usePassingStore.setState(({ onScreen }) => ({ onScreen: onScreen === id ? null : onScreen }));
    }, [id]),
  );
}
