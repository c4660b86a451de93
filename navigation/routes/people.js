import { MemberScreen } from '../../views/people/MemberScreen';
import { MyProfileScreen } from '../../views/people/MyProfileScreen';
import { NotificationsScreen } from '../../views/people/NotificationsScreen';
import { ProfileEditorScreen } from '../../views/people/ProfileEditorScreen';
import { BlockedScreen } from '../../views/settings/BlockedScreen';
import { SettingsScreen } from '../../views/settings/SettingsScreen';

// Nobody pays to be safe.
const gates = ['open', 'paywall', 'suspended'];

export const peopleRoutes = [
  { name: 'Member', getComponent: () => MemberScreen, path: 'members/:memberId' },
  { name: 'MyProfile', getComponent: () => MyProfileScreen, path: 'me' },
  { name: 'ProfileEditor', getComponent: () => ProfileEditorScreen, path: 'me/edit' },
  { name: 'Notifications', getComponent: () => NotificationsScreen, path: 'notifications' },
  { name: 'Settings', getComponent: () => SettingsScreen, path: 'settings', gates },
  { name: 'Blocked', getComponent: () => BlockedScreen, path: 'settings/blocked', gates },
];
