import * as ImagePicker from 'expo-image-picker';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { isClipTooLong, MEDIA_LIMITS, MEDIA_REFUSALS } from '../../rules/media';
import { askCamera } from '../../stores/media/cameraStore';
import { showToast } from '../../stores/overlayStore';
import { translateSentence } from '../ErrorService';

const PICKER_TYPES = { photo: 'images', video: 'videos' };
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

function toLocal({ uri, type, width, height, duration, mimeType }) {
  const kind = type === 'video' ? 'video' : 'photo';
  const durationSec = kind === 'video' ? duration / DURATION_UNITS_PER_SECOND : null;
  return { uri, kind, width, height, durationSec, mimeType };
}

function refusalOf(asset) {
  // Android gives a file of unknown type no copy, only the address of the member's original.
  if (!asset.type) return MEDIA_REFUSALS.type;
  const { kind, durationSec } = toLocal(asset);
  if (isClipTooLong(durationSec)) return MEDIA_REFUSALS.length;
  return asset.fileSize > MEDIA_LIMITS.bytes[kind] ? MEDIA_REFUSALS[kind] : null;
}

async function pickFromLibrary({ kinds, limit }) {
  let assets;
  try {
    // The system's picker needs no permission: the app gets only what is chosen.
    ({ assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => PICKER_TYPES[kind]),
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      // Any less would flatten a GIF.
      quality: 1,
      // H.264 rather than HEVC, which not every member's device plays.
      preferredAssetRepresentationMode: 'compatible',
    }));
  } catch {
    showToast(translateSentence(MEDIA_REFUSALS.type));
  }
  if (!assets) return [];

  const refusal = assets.map(refusalOf).find(Boolean);
  const usable = assets.filter((asset) => !refusalOf(asset));
  if (refusal) showToast(translateSentence(refusal));
  else if (usable.length > limit) showToast(t('media:onlyFirst', { count: limit }));
  return usable.slice(0, limit).map(toLocal);
}

/** Resolves to local media, `{uri, kind, width, height, durationSec, mimeType}`: none if cancelled or refused. */
export async function pickMedia({ source = 'library', kinds = ['photo'], limit = 1, front = false } = {}) {
  // A browser's camera takes photos only.
  const capturable = kinds.filter((kind) => kind === 'photo' || Platform.OS !== 'web');
  if (source === 'library' || capturable.length === 0) return pickFromLibrary({ kinds, limit });
  const shot = await askCamera({ kinds: capturable, front });
  return shot ? [shot] : [];
}
