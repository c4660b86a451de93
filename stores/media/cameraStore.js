import { create } from 'zustand';

export const useCameraStore = create(() => ({ request: null }));

/** Opens the camera for `{kinds, front}`, and resolves to what was taken, or null. */
export function askCamera(wish) {
  useCameraStore.getState().request?.answer(null);
  return new Promise((resolve) => {
    function answer(shot) {
      useCameraStore.setState({ request: null });
      resolve(shot);
    }
    useCameraStore.setState({ request: { ...wish, answer } });
  });
}
