import { useNavigation } from '@react-navigation/native';

/** Opens the member or the plan that a conversation is with, if there is one. */
export function useOpenSubject({ id, kind, member }) {
  const navigation = useNavigation();
  if (kind === 'plan') return () => navigation.navigate('Plan', { planId: id });
  return member ? () => navigation.navigate('Member', { memberId: member.id }) : null;
}
