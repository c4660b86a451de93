import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../constants/theme';
import { useErrorText } from '../hooks/useErrorText';
import { EmptyCard } from './EmptyCard';
import { Spinner } from './Spinner';

/** What stands in for a query that has no data: a spinner, or the failure with a way to retry. */
export function QueryStatus({ query, retry = query.refetch }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { error, isFetching } = query;

  if (!error || isFetching) return <Spinner size="large" style={styles.spinner} />;
  if (error.status === 404) return <EmptyCard icon="leaf-outline" title={t('gone.title')} body={t('gone.body')} />;
  return (
    <EmptyCard
      icon="cloud-offline-outline"
      title={t('loadFailed')}
      body={describeError(error)}
      action={{ label: t('retry'), onPress: () => retry() }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
