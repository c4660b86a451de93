import { useTranslation } from 'react-i18next';

import { useNotificationChoices } from '../../hooks/settings/useNotificationChoices';
import { DEFAULT_NOTIFICATION_CHOICES } from '../../rules/notifications';
import { Card } from '../Card';
import { QueryStatus } from '../QueryStatus';
import { SwitchRow } from '../SwitchRow';

const WITH_HINT = ['messagePreviews', 'plans'];

export function NotificationChoicesCard() {
  const { t } = useTranslation('settings');
  const { query, values, change } = useNotificationChoices();
  if (!query.data) return <QueryStatus query={query} />;
  return (
    <Card title={t('notices.title')} gap="xs">
      {Object.keys(DEFAULT_NOTIFICATION_CHOICES).map((name) => (
        <SwitchRow
          key={name}
          label={t(`notices.${name}`)}
          hint={WITH_HINT.includes(name) && t(`notices.hints.${name}`)}
          value={values[name]}
          onChange={(on) => change({ [name]: on })}
        />
      ))}
    </Card>
  );
}
