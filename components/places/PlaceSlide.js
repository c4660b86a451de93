import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { size, space } from '../../constants/theme';
import { useBottomClearance } from '../../hooks/useInsets';
import { useTheme } from '../../hooks/useTheme';
import { PLACE_ICONS } from '../../utils/places';
import { describeWhereabouts } from '../../utils/whereabouts';
import { AppText } from '../AppText';
import { FLOATING_SPACE } from '../FloatingButton';
import { Icon } from '../Icon';
import { Photo } from '../media/Photo';
import { Video } from '../media/Video';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { PlaceArt } from './PlaceArt';

/** One page of the Places tab. With `leadsOn` it tells how to reach the next. */
export const PlaceSlide = memo(function PlaceSlide({ place, position, height, playing, leadsOn }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const { colors, gradients } = useTheme();
  const paddingBottom = useBottomClearance() + space.xl;
  const { id, name, type, coverUrl, coverKind, ratingAvg } = place;
  const where = describeWhereabouts(place, position);

  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${t(`types.${type}`)}, ${where}`}
      onPress={() => navigation.navigate('Place', { placeId: id })}
      style={[styles.slide, { height, backgroundColor: colors.stage }]}
    >
      {!coverUrl && <PlaceArt type={type} seed={id} style={StyleSheet.absoluteFill} />}
      {coverKind === 'photo' && <Photo url={coverUrl} style={StyleSheet.absoluteFill} />}
      {coverKind === 'video' && playing && <Video playing muted loop url={coverUrl} style={StyleSheet.absoluteFill} />}
      <LinearGradient colors={gradients.scrim} locations={[0, 0.35, 1]} style={[styles.scrim, { paddingBottom }]}>
        <Stack gap="sm" style={styles.words}>
          <Row wrap>
            <Tag kind="solid" icon={PLACE_ICONS[type]} label={t(`types.${type}`)} />
            {ratingAvg !== null && <Tag kind="onPhoto" icon="star" label={ratingAvg.toFixed(1)} />}
          </Row>
          <AppText variant="title" tone="onPhoto" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="label" tone="onPhoto">
            {where}
          </AppText>
          {!coverUrl && (
            <AppText variant="caption" tone="onPhotoMuted">
              {t('card.drawing')}
            </AppText>
          )}
          {leadsOn && (
            <Row gap="xs">
              <Icon name="chevron-up" size={16} tone="onPhoto" />
              <AppText variant="caption" tone="onPhoto">
                {t('card.swipe')}
              </AppText>
            </Row>
          )}
        </Stack>
      </LinearGradient>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  slide: { justifyContent: 'flex-end' },
  scrim: { paddingTop: 72 },
  words: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingLeft: 20,
    paddingRight: space.gutter + FLOATING_SPACE,
  },
});
