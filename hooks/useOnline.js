import { useConnectionStore } from '../stores/connectionStore';

export const useOnline = () => useConnectionStore((state) => state.online);
