import { t } from 'i18next';

import { hasEnded, isConfirmed, isOver } from '../rules/plans';

const STATUS_TAGS = { host: 'solid', going: 'success', waiting: 'warning', requested: 'warning' };

/** Where the member stands with a plan, as a `Tag`'s props, or null if nowhere. */
export function standingTag(plan) {
  const { myStatus, invitation } = plan;
  if (plan.cancelled) return { kind: 'danger', label: t('plans:status.cancelled') };
  if (hasEnded(plan, new Date())) {
    return { kind: 'neutral', label: t(`plans:status.ended.${isConfirmed(myStatus) ? myStatus : 'none'}`) };
  }
  if (myStatus !== 'none') return { kind: STATUS_TAGS[myStatus], label: t(`plans:status.${myStatus}`) };
  return invitation ? { kind: 'gold', label: t('plans:status.invited') } : null;
}

/** "3 seats left", "Full", "5 going" or "5 went". */
export function describeSeats(plan) {
  const { capacity, attendeeCount } = plan;
  if (isOver(plan, new Date())) return plan.cancelled ? null : t('plans:seats.went', { count: attendeeCount });
  if (plan.full) return t('plans:seats.full');
  if (capacity) return t('plans:seats.left', { count: capacity - attendeeCount });
  return t('plans:seats.going', { count: attendeeCount });
}
