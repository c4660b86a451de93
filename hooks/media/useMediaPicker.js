import { pickMedia } from '../../services/media/picker';

export const useMediaPicker = () => pickMedia;
