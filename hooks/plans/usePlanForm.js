import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { isWholeReading, PLAN_DEFAULTS, planForm } from '../../rules/plans';
import { daysAfter, daysBetween, toWallClock } from '../../rules/wallClock';
import { api } from '../../services/ApiService';
import { refreshPlans } from '../../services/plans/ownPlans';
import { useGoBack } from '../useGoBack';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';

function startingValues(plan, place) {
  const tomorrow = daysAfter(toWallClock(new Date(), place?.timeZone).date, 1);
  const readingOf = (field, time) => (plan ? toWallClock(plan[field], place.timeZone) : { date: tomorrow, time });
  return {
    ...Object.fromEntries(Object.entries(PLAN_DEFAULTS).map(([field, blank]) => [field, plan?.[field] ?? blank])),
    place: place ?? null,
    title: plan?.title ?? '',
    startsAt: readingOf('startsAt', '11:00'),
    endsAt: readingOf('endsAt', '15:00'),
    capacity: String(plan?.capacity ?? ''),
  };
}

/** Only what was changed is sent, so that two hosts editing at once do not undo each other. */
const changesTo = (plan, body) =>
  Object.fromEntries(Object.entries(body).filter(([field, value]) => (value ?? '') !== (plan[field] ?? '')));

/** The form for a new plan at `place`, which may be missing, or for editing `current`. */
export function usePlanForm(current, place) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [plan] = useState(current);
  const [clientId] = useState(randomUUID);
  const [savedId, setSavedId] = useState(null);

  const form = useSchemaForm(planForm(plan), startingValues(plan, plan?.place ?? place), async (body) => {
    const saved = await (plan
      ? api.patch(`/plans/${plan.id}`, changesTo(plan, body))
      : api.post('/plans', { ...body, clientId }));
    await refreshPlans();
    setSavedId(saved.id);
  });

  // Leaving waits for the render that lifts the guard.
  useLeaveGuard(form.formState.isDirty && !savedId);
  const leave = useEffectEvent(() => (plan ? goBack() : navigation.replace('Plan', { planId: savedId })));
  useEffect(() => {
    if (savedId) leave();
  }, [savedId]);

  /** The end moves with the start's date, keeping the plan's length in days. */
  function moveEndWith(date, previousDate) {
    const end = form.getValues('endsAt');
    const isWhole = (value) => isWholeReading({ date: value, time: '00:00' });
    if (!isWhole(date)) return;
    const days = isWhole(previousDate) && isWhole(end.date) ? Math.max(0, daysBetween(previousDate, end.date)) : 0;
    form.setValue('endsAt', { ...end, date: daysAfter(date, days) }, { shouldDirty: true });
  }

  return { form, moveEndWith };
}
