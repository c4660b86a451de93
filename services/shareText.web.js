import * as Clipboard from 'expo-clipboard';
import { t } from 'i18next';

import { showToast } from '../stores/overlayStore';

/** Many browsers have no share sheet, and there the text is copied. */
export async function shareText(text) {
  if (navigator.share) {
    // Closing the sheet counts as an error.
    return navigator.share({ text }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
  }
  await Clipboard.setStringAsync(text);
  showToast(t('copiedToPaste'));
}
