import { View } from 'react-native';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';

const LINES = 14;
const REPEATS = 12;

/** Repeats a name over the whole picture, so that no crop of a copy leaves it out. */
export function Watermark({ text }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sheet}>
      {Array.from({ length: LINES }, (_, line) => (
        <AppText
          key={line}
          variant="name"
          tone="onPhotoFaint"
          numberOfLines={1}
          ellipsizeMode="clip"
          style={styles.line}
        >
          {`${text}${'\u2003'.repeat(2 + (line % 3))}`.repeat(REPEATS)}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    top: '-15%',
    bottom: '-15%',
    left: '-45%',
    right: '-45%',
    justifyContent: 'space-around',
    pointerEvents: 'none',
    transform: [{ rotate: '-20deg' }],
  },
  line: { padding: space.xs, textShadowColor: colors.backdrop, textShadowRadius: 2 },
}));
