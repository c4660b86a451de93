import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { RoundButton } from '../RoundButton';

const MOST_DOTS = 10;
// Leaves a vertical drag to the list around it.
function claimSidewaysDrags(gesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-12, 12]);
  gesture.config.touchAction = 'pan-y';
}

/** Swipes through `media`, with arrows for those who cannot swipe. `frame` is its `{width, height}`. */
export function SlidePager({ media, index, onIndex, frame, dots, locked, renderSlide }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const carousel = useRef(null);
  if (media.length === 1) return <View style={frame}>{renderSlide(media[0], 0)}</View>;

  const goTo = (next) => carousel.current.scrollTo({ index: next, animated: true });
  const firstDot = Math.max(0, Math.min(index - MOST_DOTS / 2, media.length - MOST_DOTS));
  return (
    <View style={frame}>
      <Carousel
        ref={carousel}
        data={media}
        loop={false}
        defaultIndex={index}
        renderWindowSize={3}
        scrollEnabled={!locked}
        style={frame}
        onConfigurePanGesture={claimSidewaysDrags}
        onSnapToItem={onIndex}
        renderItem={({ item, index: position }) => renderSlide(item, position)}
      />
      {index > 0 && !locked && (
        <RoundButton
          kind="onPhoto"
          icon="chevron-back"
          label={t('previous')}
          onPress={() => goTo(index - 1)}
          style={[styles.arrow, styles.left]}
        />
      )}
      {index < media.length - 1 && !locked && (
        <RoundButton
          kind="onPhoto"
          icon="chevron-forward"
          label={t('next')}
          onPress={() => goTo(index + 1)}
          style={[styles.arrow, styles.right]}
        />
      )}
      {dots && (
        <View aria-hidden style={styles.dots}>
          {media.slice(firstDot, firstDot + MOST_DOTS).map(({ id }, dot) => (
            <View key={id} style={[styles.dot, firstDot + dot === index && styles.currentDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  arrow: { position: 'absolute', top: '50%', marginTop: -size.touch / 2, opacity: 0.8 },
  left: { left: space.sm },
  right: { right: space.sm },
  dots: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.photoButton,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.onPhotoFaint },
  currentDot: { width: 16, backgroundColor: colors.onPhoto },
}));
