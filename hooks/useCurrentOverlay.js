import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useOverlayStore } from '../stores/overlayStore';

const TOAST_MS = 4000;
const dismiss = () => useOverlayStore.setState({ toast: null });

export const useCurrentDialog = () => useOverlayStore((state) => state.dialog);

export function useCurrentToast() {
  const toast = useOverlayStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    // A phone's screen reader does not speak an alert by itself.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action ? 2 * TOAST_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return { toast, dismiss };
}
