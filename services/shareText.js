import { Share } from 'react-native';

/** Hands text to the system's share sheet. */
export const shareText = (message) => Share.share({ message });
