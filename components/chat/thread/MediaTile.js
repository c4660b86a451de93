import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { Icon } from '../../Icon';
import { LocalPreview } from '../../media/LocalPreview';
import { NudityCover } from '../../media/NudityCover';
import { Photo } from '../../media/Photo';
import { Touchable } from '../../Touchable';

// The shape is known before the picture loads, so that rows never move.
const shapeOf = ({ width, height }) => ({ aspectRatio: Math.min(Math.max(width / height || 1, 0.75), 1.8) });

function SentMedia({ message: { media, nudity }, onMenu }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <NudityCover covered={nudity}>
      <Touchable
        label={t(`message.open.${media.kind}`)}
        onPress={() => navigation.navigate('MediaViewer', { media: [media], index: 0 })}
        onLongPress={onMenu}
        style={[styles.centre, media.kind === 'video' && styles.stage, shapeOf(media)]}
      >
        {media.kind === 'video' ? (
          <View style={styles.play}>
            <Icon name="play" size={28} tone="onPhoto" />
          </View>
        ) : (
          <Photo url={media.url} size="small" placeholder={media.placeholder} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
    </NudityCover>
  );
}

/** A photo, a clip or a GIF in a conversation. */
export function MediaTile({ message, onMenu }) {
  const styles = useStyles();
  const { id, gif, media } = message;
  return (
    <View style={styles.frame}>
      {gif && <Photo url={gif.url} label={gif.title} style={shapeOf(gif)} />}
      {media && id && <SentMedia key={id} message={message} onMenu={onMenu} />}
      {media && !id && <LocalPreview local={media} style={shapeOf(media)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.card },
  centre: { alignItems: 'center', justifyContent: 'center' },
  stage: { backgroundColor: colors.toast },
  play: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.onPhotoFaint },
}));
