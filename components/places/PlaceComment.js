import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlock } from '../../hooks/people/useBlock';
import { useDeletePlaceComment } from '../../hooks/places/usePlaceComments';
import { useAccount } from '../../hooks/useAccount';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { MemberRow } from '../MemberRow';
import { MenuSheet } from '../MenuSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { RoundButton } from '../RoundButton';
import { Stack } from '../Stack';
import { Stars } from './Stars';

export function PlaceComment({ comment }) {
  const { t } = useTranslation('places');
  const [sheet, setSheet] = useState(null);
  const block = useBlock();
  const remove = useDeletePlaceComment();
  const { id, author, text, rating, createdAt } = comment;
  const close = () => setSheet(null);
  const actions =
    author.id === useAccount()?.id
      ? [{ icon: 'trash-outline', label: t('delete'), destructive: true, onPress: () => remove(comment) }]
      : [
          { icon: 'flag-outline', label: t('report'), onPress: () => setSheet('report') },
          { icon: 'ban-outline', label: t('block'), destructive: true, onPress: () => block(author) },
        ];

  return (
    <Stack gap="xs">
      <MemberRow member={author} avatarSize={40} detail={formatAge(createdAt)}>
        <RoundButton
          kind="plain"
          icon="ellipsis-horizontal"
          label={t('comments.menu', { name: author.displayName })}
          onPress={() => setSheet('menu')}
        />
      </MemberRow>
      {rating && <Stars rating={rating} />}
      {text !== '' && <AppText variant="reading">{text}</AppText>}
      {sheet === 'menu' && <MenuSheet title={t('comments.menuTitle')} actions={actions} onClose={close} />}
      {sheet === 'report' && <ReportSheet targetType="place_comment" targetId={id} member={author} onClose={close} />}
    </Stack>
  );
}
