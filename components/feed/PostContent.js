import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, size } from '../../constants/theme';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MediaCarousel } from '../media/MediaCarousel';
import { MemberRow } from '../MemberRow';
import { SharedPlanCard } from '../plans/SharedPlanCard';
import { Touchable } from '../Touchable';

// Folding must hide something even in a tablet's column, or Read more would do nothing.
const FOLDED_LINES = 6;
const isLong = (text) => text.length > 540 || text.split('\n').length > FOLDED_LINES + 2;

const AUTHOR = { avatarSize: 44 };
const SMALL_AUTHOR = { avatarSize: 32, nameVariant: 'strong' };

function TextLink({ icon, label, ...props }) {
  return (
    <Touchable label={label} style={styles.link} {...props}>
      {icon && <Icon name={icon} size={16} tone="accentText" />}
      <AppText variant="strong" tone="accentText" numberOfLines={1} style={styles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

function PostText({ text, unfolded }) {
  const { t } = useTranslation('feed');
  const [opened, setOpened] = useState(unfolded);
  const folded = !opened && isLong(text);
  return (
    <View>
      <AppText variant="reading" selectable numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </AppText>
      {folded && <TextLink label={t('post.readMore')} onPress={() => setOpened(true)} />}
    </View>
  );
}

/** Who wrote a post and what it holds. `children` go beside the author. */
export function PostContent({ post, playing, unfolded, reposted, children }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { id, author, text, media, place } = post;
  const facts = [
    formatAge(post.createdAt),
    post.repostOfId && t('post.reposted'),
    post.isStory && t('post.story'),
    post.audience === 'friends' && t('post.friendsOnly'),
    post.editedAt && t('post.edited'),
  ];

  // The keys keep an unfolded text or a lifted cover from passing to another post when the list reuses this row.
  return (
    <>
      <MemberRow member={author} {...(reposted ? SMALL_AUTHOR : AUTHOR)} detail={facts.filter(Boolean).join(' · ')}>
        {children}
      </MemberRow>
      {text !== '' && <PostText key={`text ${id}`} text={text} unfolded={unfolded} />}
      {media.length > 0 && (
        <View key={`media ${id}`} style={styles.media}>
          <MediaCarousel media={media} active={playing} covered={post.nudity} />
        </View>
      )}
      {post.planId && <SharedPlanCard plan={post.plan} />}
      {place && (
        <TextLink
          role="link"
          icon="location"
          label={place.name}
          onPress={() => navigation.navigate('Place', { placeId: place.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  media: { overflow: 'hidden', borderRadius: radius.md },
  link: {
    minHeight: size.touch,
    maxWidth: '100%',
    marginVertical: -8,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  shrink: { flexShrink: 1 },
});
