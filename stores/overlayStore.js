import { create } from 'zustand';

export const useOverlayStore = create(() => ({ toast: null, dialog: null }));

/** `action` is an optional `{label, onPress}`. */
export const showToast = (message, action) => useOverlayStore.setState({ toast: { message, action } });

/** Asks `{title, body, icon, confirmLabel, cancelLabel, destructive}` and resolves to the answer. */
export function confirm(question) {
  useOverlayStore.getState().dialog?.answer(false);
  return new Promise((resolve) => {
    function answer(yes) {
      useOverlayStore.setState({ dialog: null });
      resolve(yes);
    }
    useOverlayStore.setState({ dialog: { ...question, answer } });
  });
}

/** A toast or a question can name someone, and its button acts as whoever is signed in. */
export function dismissOverlays() {
  useOverlayStore.getState().dialog?.answer(false);
  useOverlayStore.setState({ toast: null });
}
