import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { useOnline } from '../../hooks/useOnline';
import { isOver, mustAsk } from '../../rules/plans';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PinnedBar } from '../PinnedBar';
import { Row } from '../Stack';

/** The pinned bar, with the next step for this member. `open(name)` opens one of the plan's sheets. */
export function JoinBar({ plan, open }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const online = useOnline();
  const actions = usePlanActions(plan);
  const { myStatus, conversationId } = plan;
  const over = isOver(plan, new Date());
  if (plan.barred || (over && !conversationId)) return null;

  if (myStatus === 'none') {
    const join = { disabled: !online, onPress: () => open('join') };
    return (
      <PinnedBar>
        {!online && (
          <AppText centred tone="muted">
            {t('join.needsConnection')}
          </AppText>
        )}
        {plan.full ? (
          <Row>
            <Button disabled kind="secondary" label={t('seats.full')} />
            <Button grow label={t('join.wait')} {...join} />
          </Row>
        ) : (
          <Button icon="sunny-outline" label={t(mustAsk(plan) ? 'join.ask' : 'join.join')} {...join} />
        )}
      </PinnedBar>
    );
  }

  return (
    <PinnedBar>
      <Row>
        {myStatus === 'host' && (
          <Button
            kind="secondary"
            label={t(over ? 'menu.repeatShort' : 'invite.short')}
            onPress={() => open(over ? 'repeat' : 'invite')}
          />
        )}
        {myStatus !== 'host' && !over && (
          <Button
            grow={!conversationId}
            kind="secondary"
            label={t(`leave.${myStatus}`)}
            busy={actions.busy}
            onPress={() => actions.leave()}
          />
        )}
        {conversationId && (
          <Button
            grow
            icon="chatbubbles-outline"
            label={t('groupChat')}
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
        )}
      </Row>
    </PinnedBar>
  );
}
