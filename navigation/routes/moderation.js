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
  { name: 'Moderation', component: ConsoleScreen, path: 'moderation' },
  { name: 'MemberFinder', component: MemberFinderScreen, path: 'moderation/members' },
  { name: 'MemberRecord', component: MemberRecordScreen, path: 'moderation/members/:memberId' },
  { name: 'DecidedReports', component: DecidedReportsScreen, path: 'moderation/decided' },
  { name: 'AuditLog', component: AuditLogScreen, path: 'moderation/log' },
  { name: 'GifLibrary', component: GifLibraryScreen, path: 'moderation/gifs' },
];

export const moderationRoutes = [
  { name: 'Suspended', component: SuspendedScreen, path: 'suspended', gates: ['suspended'] },
  { name: 'Standing', component: StandingScreen, path: 'standing', gates: ['open', 'paywall', 'suspended'] },
  { name: 'Verification', component: VerificationScreen, path: 'verification' },
  ...consoleRoutes.map((route) => ({ ...route, moderatorsOnly: true })),
];
