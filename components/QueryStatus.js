import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, space } from '../constants/theme';
import { useErrorText } from '../hooks/useErrorText';
import { themedStyles } from '../hooks/useTheme';
import { EmptyCard } from './EmptyCard';
import { Spinner } from './Spinner';

/** What stands in for a query that has no data: a spinner, or the failure with a way to retry. */
export function QueryStatus({ query, retry = query.refetch }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const styles = useStyles();
  const { error, isFetching } = query;

  if (!error || isFetching) {
    return (
      <View style={styles.disc}>
        <Spinner />
      </View>
    );
  }
  if (error.status === 404) return <EmptyCard icon="leaf-outline" title={t('gone.title')} body={t('gone.body')} />;
  return (
    <EmptyCard
      icon={error.code === 'offline' ? 'cloud-offline-outline' : 'rainy-outline'}
      title={t('loadFailed')}
      body={describeError(error)}
      action={{ label: t('retry'), onPress: () => retry() }}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // A bare spinner is lost against the sky.
  disc: {
    alignSelf: 'center',
    margin: space.xl,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
