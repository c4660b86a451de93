import { t } from 'i18next';

import { showToast } from '../stores/overlayStore';
import { ApiError } from './ApiService';

/** The rules and the server speak English; a sentence of theirs is its own key in the `sentences` namespace. */
export const translateSentence = (sentence) =>
  t(sentence, { ns: 'sentences', nsSeparator: false, keySeparator: false, skipInterpolation: true });

export function describeError(error) {
  if (!(error instanceof ApiError)) return t('errors.internal');
  const sentence = Object.values(error.fields ?? {})[0] ?? error.message;
  return sentence ? translateSentence(sentence) : t([`errors.${error.code}`, 'errors.internal']);
}

export function showError(error, retry) {
  if (!(error instanceof ApiError)) console.error(error);
  if (error.status === 401) return;
  const canRetry = retry && (error.status === 0 || error.status >= 500);
  showToast(describeError(error), canRetry ? { label: t('retry'), onPress: retry } : undefined);
}
