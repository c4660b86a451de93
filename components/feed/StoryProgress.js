import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../Stack';

/** A bar for each of `count` slides. The one at `index` fills over `duration` while `running`. */
export function StoryProgress({ count, index, duration, running, onFull }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const filled = useSharedValue(0);
  const left = useRef(duration);
  const finish = useEffectEvent(() => onFull?.());

  useEffect(() => {
    if (!running) return;
    const started = Date.now();
    const timer = setTimeout(finish, left.current);
    filled.set(withTiming(1, { duration: left.current, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    return () => {
      clearTimeout(timer);
      cancelAnimation(filled);
      left.current = Math.max(0, left.current - (Date.now() - started));
    };
  }, [running, filled]);
  const width = useAnimatedStyle(() => ({ width: `${filled.get() * 100}%` }));

  return (
    <Row gap="xs" role="img" aria-label={t('stories.position', { number: index + 1, total: count })}>
      {Array.from({ length: count }, (_, at) => (
        <View key={at} style={styles.track}>
          {at < index && <View style={styles.fill} />}
          {at === index && <Animated.View style={[styles.fill, width]} />}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flex: 1, height: 3, overflow: 'hidden', borderRadius: 2, backgroundColor: colors.onPhotoFaint },
  fill: { height: 3, backgroundColor: colors.onPhoto },
}));
