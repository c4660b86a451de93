import { useTranslation } from 'react-i18next';

import { useMemberPosts } from '../../hooks/feed/useFeed';
import { PostList } from './PostList';

/** A member's posts, under `header`. It takes `PagedList`'s other props too. */
export function MemberPosts({ memberId, ...props }) {
  const { t } = useTranslation('feed');
  const empty = { icon: 'newspaper-outline', body: t('empty.member') };
  return <PostList query={useMemberPosts(memberId)} empty={empty} {...props} />;
}
