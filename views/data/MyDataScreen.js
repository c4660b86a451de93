import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useMyData } from '../../hooks/data/useMyData';

export function MyDataScreen() {
  const { t } = useTranslation('data');
  const { download, askToDelete, deleting } = useMyData();
  return (
    <Screen sky title={t('title')}>
      <ScrollBody>
        <Card title={t('export.title')}>
          <AppText tone="muted">{t('export.body')}</AppText>
          <Button
            kind="secondary"
            icon="download-outline"
            label={t('export.action')}
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
        </Card>
        <Card title={t('delete.title')}>
          <AppText tone="muted">{t('delete.body')}</AppText>
          <Button
            kind="dangerSoft"
            icon="trash-outline"
            label={t('delete.action')}
            busy={deleting}
            onPress={askToDelete}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
