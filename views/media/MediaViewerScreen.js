import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SlidePager } from '../../components/media/SlidePager';
import { Stage } from '../../components/media/Stage';
import { Video } from '../../components/media/Video';
import { ZoomablePhoto } from '../../components/media/ZoomablePhoto';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useGoBack } from '../../hooks/useGoBack';
import { describeSlide } from '../../utils/media';

export function MediaViewerScreen({ route: { params } }) {
  const { media } = params;
  const { t } = useTranslation('media');
  const goBack = useGoBack();
  const [index, setIndex] = useState(params.index ?? 0);
  const [frame, setFrame] = useState(null);
  const [zoomed, setZoomed] = useState(false);
  useDismissKey(goBack);

  const { kind, description } = media[index];
  const measure = ({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height });
  const caption = media.some((item) => item.description) && (
    <ScrollView tabIndex={0} style={styles.caption}>
      <AppText tone="onPhotoMuted" centred>
        {description}
      </AppText>
    </ScrollView>
  );

  function renderSlide(item, position) {
    if (item.kind === 'photo') {
      const label = describeSlide(media, position);
      return <ZoomablePhoto photo={item} label={label} frame={frame} zoomed={zoomed} onZoomed={setZoomed} />;
    }
    return position === index && <Video url={item.url} playing controls contentFit="contain" style={frame} />;
  }

  return (
    <Stage
      title={t(`slide.${kind}`, { number: index + 1, count: media.length })}
      onClose={goBack}
      onLayout={measure}
      footer={caption}
    >
      {frame && (
        <SlidePager
          media={media}
          index={index}
          onIndex={setIndex}
          frame={frame}
          locked={zoomed}
          renderSlide={renderSlide}
        />
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({ caption: { height: 60 } });
