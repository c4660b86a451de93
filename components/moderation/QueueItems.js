import { useTranslation } from 'react-i18next';

import { radius } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Photo } from '../media/Photo';
import { Row, Stack } from '../Stack';
import { Evidence, Quote } from './Evidence';
import { MemberFile, useNameOf } from './MemberFile';
import { useSanctionTitle } from './SanctionCard';

/** `faces` are `{url, label}`, shown whole and side by side for comparing. */
function Faces({ faces }) {
  const styles = useStyles();
  return (
    <Row style={styles.faces}>
      {faces
        .filter(({ url }) => url)
        .map(({ url, label }) => (
          <Stack key={url} grow gap="xs" style={styles.face}>
            <Photo url={url} label={label} contentFit="contain" style={styles.photo} />
            <AppText aria-hidden variant="caption" tone="faint" centred>
              {label}
            </AppText>
          </Stack>
        ))}
    </Row>
  );
}

export function PhotoItem({ item: { member, photoUrl, createdAt } }) {
  const { t } = useTranslation('moderation');
  return (
    <>
      <MemberFile member={member} since={createdAt} />
      <Faces
        faces={[
          { url: member.photoUrl, label: t('faces.current') },
          { url: photoUrl, label: t('faces.new') },
        ]}
      />
    </>
  );
}

export function VerificationItem({ item: { member, pose, selfieUrl, createdAt } }) {
  const { t } = useTranslation('moderation');
  return (
    <>
      <MemberFile member={member} since={createdAt} />
      <Banner icon="hand-right-outline" title={t('faces.pose')} body={t(`poses.${pose}`)} />
      <Faces
        faces={[
          { url: member.photoUrl, label: t('faces.profile') },
          { url: selfieUrl, label: t('faces.selfie') },
        ]}
      />
    </>
  );
}

export function AppealItem({ item: { member, sanction, text, createdAt } }) {
  const { t } = useTranslation('moderation');
  const nameOf = useNameOf();
  const title = useSanctionTitle(sanction);
  return (
    <>
      <MemberFile member={member} since={createdAt} />
      {sanction.snapshot && <Evidence snapshot={sanction.snapshot} />}
      <Quote marked label={sanction.moderator ? `${title} · ${nameOf(sanction.moderator)}` : title}>
        {sanction.reason}
      </Quote>
      <Quote label={t('appeal.theirs')}>{text}</Quote>
    </>
  );
}

export function FlagItem({ item: { member, allowances, times, createdAt } }) {
  const { t } = useTranslation('moderation');
  const caps = allowances.map((allowance) => t([`flag.caps.${allowance}`, 'flag.caps.other'])).join(', ');
  return (
    <>
      <MemberFile member={member} since={createdAt} />
      <Banner kind="warning" icon="speedometer-outline" title={t('flag.times', { count: times })} body={caps} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  faces: { justifyContent: 'center' },
  face: { maxWidth: 260 },
  photo: { aspectRatio: 1, borderRadius: radius.md, backgroundColor: colors.well },
}));
