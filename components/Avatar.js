import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { radius } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Photo } from './media/Photo';

/** A member's photo over their initial. With no member, as after a deletion, it is a blank figure. */
export function Avatar({ member, size = 48, style }) {
  const styles = useStyles();
  const [initial] = splitGraphemes(member?.displayName ?? '');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }, style]}>
      {initial ? (
        <AppText
          variant="name"
          tone="accentText"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size }}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} tone="accentText" />
      )}
      {member?.photoUrl && (
        <Photo url={member.photoUrl} size={size > 80 ? 'small' : 'thumb'} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
