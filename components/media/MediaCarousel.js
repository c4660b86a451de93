import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { describeSlide, formatClipLength } from '../../utils/media';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { NudityCover } from './NudityCover';
import { Photo } from './Photo';
import { SlidePager } from './SlidePager';
import { Video } from './Video';

const TALLEST = 4 / 5;
const WIDEST = 16 / 9;
const TAP_SLOP = 10;

/** Takes the first item's shape, unless given a `height`. A clip plays, muted, only while `active`. */
export function MediaCarousel(props) {
  // Lists reuse their rows, and neither the place nor a lifted cover may carry over to other media.
  return props.media.length > 0 && <Slides key={props.media.map(({ id }) => id).join()} {...props} />;
}

function Slides({ media, active, covered, coverTitle, height, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [frame, setFrame] = useState(null);
  const [index, setIndex] = useState(0);
  const [revealed, setRevealed] = useState(false);
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, media[0].width / media[0].height));

  function measure({ nativeEvent: { layout } }) {
    // A screen under another measures nothing.
    if (layout.width > 0) setFrame({ width: layout.width, height: layout.height });
  }

  const renderSlide = (item, position) => (
    <Slide
      item={item}
      label={describeSlide(media, position)}
      current={position === index}
      playing={active && focused && position === index}
      onPress={() => navigation.navigate('MediaViewer', { media, index: position })}
    />
  );

  return (
    <NudityCover covered={covered} title={coverTitle} onReveal={() => setRevealed(true)} style={style}>
      <View onLayout={measure} style={[styles.frame, height ? { height } : { aspectRatio }]}>
        {frame && (revealed || !covered) && (
          <View style={StyleSheet.absoluteFill}>
            <SlidePager dots media={media} index={index} onIndex={setIndex} frame={frame} renderSlide={renderSlide} />
          </View>
        )}
      </View>
    </NudityCover>
  );
}

function Slide({ item, label, current, playing, onPress }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const pressedAt = useRef(null);
  // A browser also ends a mouse drag with a click.
  const wasDragged = ({ nativeEvent }) =>
    Math.abs(nativeEvent.pageX - pressedAt.current) > TAP_SLOP && pressedAt.current !== null;

  return (
    <Pressable
      role="button"
      aria-label={t('open', { label })}
      tabIndex={current ? 0 : -1}
      onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX ?? null)}
      onPress={(event) => wasDragged(event) || onPress()}
      style={styles.fill}
    >
      {item.kind === 'photo' ? (
        <Photo url={item.url} size="small" placeholder={item.placeholder} style={styles.fill} />
      ) : (
        <>
          {playing ? (
            <Video url={item.url} playing muted loop style={styles.fill} />
          ) : (
            <View style={styles.resting}>
              <Icon name="play-circle" size={56} tone="onPhoto" />
            </View>
          )}
          <Row gap="xs" style={styles.length}>
            <Icon name="volume-mute" size={14} tone="onPhoto" />
            <AppText variant="caption" tone="onPhoto">
              {formatClipLength(item.durationSec)}
            </AppText>
          </Row>
        </>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: colors.well },
  fill: { flex: 1 },
  resting: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.toast },
  length: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.photoButton,
  },
}));
