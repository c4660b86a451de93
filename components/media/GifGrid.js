import { useTranslation } from 'react-i18next';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { PagedList } from '../PagedList';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

/** The results of `useGifSearch`. `labelOf` says what tapping a GIF does. */
export function GifGrid({ query, labelOf, onPress, ...list }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <PagedList
      query={query}
      numColumns={3}
      ItemSeparatorComponent={null}
      empty={{ icon: 'happy-outline', title: t('gifs.none'), body: t('gifs.noneHint') }}
      renderItem={({ item }) => (
        <Touchable label={labelOf(item)} onPress={() => onPress(item)} style={styles.cell}>
          <Photo url={item.url} size="thumb" style={styles.gif} />
        </Touchable>
      )}
      {...list}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { padding: space.xs },
  gif: { aspectRatio: 1, borderRadius: radius.md, backgroundColor: colors.well },
}));
