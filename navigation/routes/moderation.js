import { AuditLogScreen } from '../../views/moderation/AuditLogScreen';
import { ConsoleScreen } from '../../views/moderation/ConsoleScreen';
import { DecidedReportsScreen } from '../../views/moderation/DecidedReportsScreen';
import { GifLibraryScreen } from '../../views/moderation/GifLibraryScreen';
import { MemberFinderScreen } from '../../views/moderation/MemberFinderScreen';
import { MemberRecordScreen } from '../../views/moderation/MemberRecordScreen';
import { StandingScreen } from '../../views/moderation/StandingScreen';
import { SuspendedScreen } from '../../views/moderation/SuspendedScreen';
import { VerificationScreen } from '../../views/moderation/VerificationScreen';

const consoleRoutes = [
  { name: 'Moderation', getComponent: () => ConsoleScreen, path: 'moderation' },
  { name: 'MemberFinder', getComponent: () => MemberFinderScreen, path: 'moderation/members' },
  { name: 'MemberRecord', getComponent: () => MemberRecordScreen, path: 'moderation/members/:memberId' },
  { name: 'DecidedReports', getComponent: () => DecidedReportsScreen, path: 'moderation/decided' },
  { name: 'AuditLog', getComponent: () => AuditLogScreen, path: 'moderation/log' },
  { name: 'GifLibrary', getComponent: () => GifLibraryScreen, path: 'moderation/gifs' },
];

export const moderationRoutes = [
  { name: 'Suspended', getComponent: () => SuspendedScreen, path: 'suspended', gates: ['suspended'] },
  { name: 'Standing', getComponent: () => StandingScreen, path: 'standing', gates: ['open', 'paywall', 'suspended'] },
  { name: 'Verification', getComponent: () => VerificationScreen, path: 'verification' },
  ...consoleRoutes.map((route) => ({ ...route, moderatorsOnly: true })),
];
