import { usePreferencesStore } from '../../stores/preferencesStore';

const setAppearance = (appearance) => usePreferencesStore.setState({ appearance });

export const useAppearance = () => [usePreferencesStore((state) => state.appearance), setAppearance];
