import { t } from 'i18next';

/** The line under a member's name: "@hazel · Single woman". */
export const describeMember = ({ username, accountType }) =>
  `@${username} · ${t(`common:accountTypes.${accountType}`)}`;
