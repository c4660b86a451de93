import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlock } from '../../hooks/people/useBlock';
import { useGoBack } from '../../hooks/useGoBack';
import { MenuSheet } from '../MenuSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { RoundButton } from '../RoundButton';

/** Block and Report, for a profile. After a block there is no profile left to stay on. */
export function MemberSafetyMenu({ member }) {
  const { t } = useTranslation('people');
  const [sheet, setSheet] = useState(null);
  const block = useBlock();
  const goBack = useGoBack();
  const close = () => setSheet(null);

  const actions = [
    {
      icon: 'flag-outline',
      label: t(member.reported ? 'profile.reportAgain' : 'report'),
      onPress: () => setSheet('report'),
    },
    {
      icon: 'ban-outline',
      label: t('block'),
      destructive: true,
      onPress: async () => (await block(member)) && goBack(),
    },
  ];

  return (
    <>
      <RoundButton
        kind="onPhoto"
        icon="ellipsis-horizontal"
        label={t('profile.safety')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && <MenuSheet title={member.displayName} actions={actions} onClose={close} />}
      {sheet === 'report' && (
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
