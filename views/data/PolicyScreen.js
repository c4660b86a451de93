import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { usePolicy } from '../../hooks/data/usePolicy';

export function PolicyScreen({ route }) {
  const { t } = useTranslation('data');
  const policy = usePolicy(route.params.page);
  return (
    <Screen title={policy.data?.title ?? t('policy')}>
      <ScrollBody>
        {policy.data?.sections.map(({ heading, paragraphs }) => (
          <Card key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} selectable variant="reading">
                {paragraph}
              </AppText>
            ))}
          </Card>
        )) ?? <QueryStatus query={policy} />}
      </ScrollBody>
    </Screen>
  );
}
