import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { size, space } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Photo } from '../media/Photo';
import { Video } from '../media/Video';
import { MemberName } from '../MemberName';
import { RoundButton } from '../RoundButton';
import { Row, Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { StoryProgress } from './StoryProgress';

const SHORTEST_MS = 5000;
const MS_PER_CHARACTER = 55;
// More characters than `surelyFit` can be cut on a small phone or with large text, so they also open as a post.
const WORDS_ALONE = { lines: 10, mostRead: 280, surelyFit: 90 };
const WORDS_UNDER_MEDIA = { lines: 3, mostRead: 120, surelyFit: 45 };

function StoryAuthor({ story }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, place } = story;
  return (
    <Touchable
      role="link"
      label={author.displayName}
      style={styles.author}
      onPress={() => navigation.navigate('Member', { memberId: author.id })}
    >
      <Avatar member={author} size={36} />
      <Stack grow gap="none">
        <MemberName member={author} variant="strong" tone="onPhoto" />
        <AppText variant="caption" tone="onPhotoMuted" numberOfLines={1}>
          {[formatAge(story.createdAt), place?.name].filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
    </Touchable>
  );
}

/** One photo, clip or text of a story. A tap turns the page, and a held finger stops the clock. */
export function StoryPage({ player: { slide, siblings, next, previous }, interrupted, controls, openSheet }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { gradients } = useTheme();
  const navigation = useNavigation();
  const { story, media } = slide;
  const isVideo = media?.kind === 'video';
  const [held, setHeld] = useState(false);
  const [muted, setMuted] = useState(true);
  const [covered, setCovered] = useState(Boolean(media) && story.nudity);
  const [loaded, setLoaded] = useState(!media);
  const playing = !(held || covered || interrupted);

  const { lines, mostRead, surelyFit } = media ? WORDS_UNDER_MEDIA : WORDS_ALONE;
  const mayBeCut = story.text.length > surelyFit || story.text.split('\n').length > lines;
  const readingTime = Math.max(SHORTEST_MS, Math.min(story.text.length, mostRead) * MS_PER_CHARACTER);
  const hold = {
    delayLongPress: 250,
    onPressIn: () => setHeld(true),
    onPressOut: () => setHeld(false),
    onLongPress: () => {},
  };
  const shown = { url: media?.url, contentFit: 'contain', onError: next, style: StyleSheet.absoluteFill };

  return (
    <View style={styles.page}>
      <Stack gap="xs" style={styles.bar}>
        <StoryProgress
          count={siblings.length}
          index={siblings.findIndex(({ key }) => key === slide.key)}
          duration={isVideo ? media.durationSec * 1000 : readingTime}
          running={playing && loaded}
          onFull={isVideo ? undefined : next}
        />
        <Row gap="none">
          <StoryAuthor story={story} />
          {controls}
        </Row>
      </Stack>

      <View style={styles.stage}>
        {!media && (
          <LinearGradient colors={gradients.signature} style={styles.words}>
            <AppText variant={mayBeCut ? 'section' : 'title'} tone="onAccent" centred numberOfLines={lines}>
              {story.text}
            </AppText>
          </LinearGradient>
        )}
        {media && !covered && !isVideo && (
          <Photo {...shown} cachePolicy="memory" label={media.description} onLoad={() => setLoaded(true)} />
        )}
        {isVideo && !covered && (
          <Video {...shown} playing={playing} muted={muted} onProgress={() => setLoaded(true)} onEnd={next} />
        )}
        <View style={styles.zones}>
          <Pressable
            role="button"
            aria-label={t('stories.previous')}
            style={styles.back}
            onPress={previous}
            {...hold}
          />
          <Pressable role="button" aria-label={t('stories.next')} style={styles.forward} onPress={next} {...hold} />
        </View>
        {covered && (
          <Button
            icon="eye-outline"
            label={t('stories.uncover')}
            style={styles.centred}
            onPress={() => setCovered(false)}
          />
        )}
      </View>

      <Stack gap="sm" style={styles.bar}>
        {media && story.text !== '' && (
          <AppText variant="reading" tone="onPhoto" centred numberOfLines={lines}>
            {story.text}
          </AppText>
        )}
        <Row wrap style={styles.foot}>
          {story.viewCount !== null && (
            <Button
              small
              kind="secondary"
              icon="eye-outline"
              label={t('viewers.count', { count: story.viewCount })}
              onPress={() => openSheet('viewers', story)}
            />
          )}
          {(mayBeCut || story.planId) && (
            <Button
              small
              kind="secondary"
              label={t('stories.open')}
              onPress={() => navigation.navigate('Post', { postId: story.id })}
            />
          )}
          {isVideo && (
            <RoundButton
              kind="onPhoto"
              icon={muted ? 'volume-mute' : 'volume-high'}
              label={t(muted ? 'stories.unmute' : 'stories.mute')}
              onPress={() => setMuted(!muted)}
            />
          )}
        </Row>
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  page: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  author: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stage: { flex: 1, justifyContent: 'center' },
  words: { flex: 1, justifyContent: 'center', overflow: 'hidden', padding: space.xl, borderRadius: space.xl },
  zones: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  back: { flex: 35 },
  forward: { flex: 65 },
  centred: { alignSelf: 'center' },
  foot: { justifyContent: 'center' },
}));
