import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlock } from '../../hooks/people/useBlock';
import { useGoBack } from '../../hooks/useGoBack';
import { MenuSheet } from '../MenuSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { RoundButton } from '../RoundButton';

/**
 * A screen's menu: its own `actions`, then Report and Block if it is about a `member`. After a block there is no
 * screen left to stay on. Other props go to the button.
 */
export function MemberSafetyMenu({ member, title = member.displayName, actions = [], ...button }) {
  const { t } = useTranslation('people');
  const [sheet, setSheet] = useState(null);
  const block = useBlock();
  const goBack = useGoBack();
  const close = () => setSheet(null);

  const rows = [
    ...actions,
    member && {
      icon: 'flag-outline',
      label: t(member.reported ? 'profile.reportAgain' : 'report'),
      onPress: () => setSheet('report'),
    },
    member && {
      icon: 'ban-outline',
      label: t('block'),
      destructive: true,
      onPress: async () => (await block(member)) && goBack(),
    },
  ];

  return (
    <>
      <RoundButton
        icon="ellipsis-horizontal"
        label={t('profile.safety')}
        onPress={() => setSheet('menu')}
        {...button}
      />
      {sheet === 'menu' && <MenuSheet title={title} actions={rows} onClose={close} />}
      {sheet === 'report' && member && (
        <ReportSheet
          targetType="user"
          targetId={member.id}
          member={member}
          onClose={close}
          onReported={({ alsoBlock }) => alsoBlock && goBack()}
        />
      )}
    </>
  );
}
