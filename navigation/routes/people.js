import { NotificationsScreen } from '../../views/people/NotificationsScreen';
import { BlockedScreen } from '../../views/settings/BlockedScreen';
import { SettingsScreen } from '../../views/settings/SettingsScreen';

// Nobody pays to be safe.
const gates = ['open', 'paywall', 'suspended'];

export const peopleRoutes = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'Settings', component: SettingsScreen, path: 'settings', gates },
  { name: 'Blocked', component: BlockedScreen, path: 'settings/blocked', gates },
];
