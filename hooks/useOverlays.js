import { showError } from '../services/ErrorService';
import { confirm, showToast } from '../stores/overlayStore';

const overlays = { confirm, showToast, showError };

export const useOverlays = () => overlays;
