import { useTranslation } from 'react-i18next';

import { Row } from '../Stack';
import { Tag } from '../Tag';

/** `plain` is the kind of tag for the account type and experience, which depends on what lies behind. */
export function MemberBadges({ member, plain = 'neutral', style }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={style}>
      {member.verified && <Tag kind="solid" icon="checkmark-circle" label={t('verified')} />}
      {member.premium && <Tag kind="gold" icon="star" label={t('premium')} />}
      <Tag kind={plain} label={t(`accountTypes.${member.accountType}`)} />
      {member.experience && <Tag kind={plain} label={t(`experiences.${member.experience}`)} />}
    </Row>
  );
}
