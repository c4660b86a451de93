import { useCallback, useState } from 'react';

import { useIsOnShow } from '../../hooks/useIsOnShow';
import { PagedList } from '../PagedList';
import { PostCard } from './PostCard';
import { usePostSheets } from './PostSheets';

const MOSTLY_ON_SCREEN = { itemVisiblePercentThreshold: 60, minimumViewTime: 150 };
const mediaKindOf = (post) => (post.repostOf ?? post).media[0]?.kind ?? 'text';

/** A `PagedList` of posts. At most one video plays: the first that is mostly on screen. */
export function PostList(props) {
  const { sheet, openSheet } = usePostSheets();
  const [videoInView, setVideoInView] = useState(null);
  const playingId = useIsOnShow() && !sheet ? videoInView : null;

  const findVideo = useCallback(
    ({ viewableItems }) =>
      setVideoInView(viewableItems.find(({ item }) => item && mediaKindOf(item) === 'video')?.item.id),
    [],
  );
  const renderItem = useCallback(
    ({ item }) => <PostCard post={item} playing={item.id === playingId} openSheet={openSheet} />,
    [playingId, openSheet],
  );

  return (
    <>
      <PagedList
        renderItem={renderItem}
        getItemType={mediaKindOf}
        viewabilityConfig={MOSTLY_ON_SCREEN}
        onViewableItemsChanged={findVideo}
        {...props}
      />
      {sheet}
    </>
  );
}
