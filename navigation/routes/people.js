import { MemberScreen } from '../../views/people/MemberScreen';
import { MyProfileScreen } from '../../views/people/MyProfileScreen';
import { NotificationsScreen } from '../../views/people/NotificationsScreen';
import { ProfileEditorScreen } from '../../views/people/ProfileEditorScreen';
import { BlockedScreen } from '../../views/settings/BlockedScreen';
import { SettingsScreen } from '../../views/settings/SettingsScreen';

// Nobody pays to be safe.
const gates = ['open', 'paywall', 'suspended'];

export const peopleRoutes = [
  { name: 'Member', component: MemberScreen, path: 'members/:memberId' },
  { name: 'MyProfile', component: MyProfileScreen, path: 'me' },
  { name: 'ProfileEditor', component: ProfileEditorScreen, path: 'me/edit' },
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'Settings', component: SettingsScreen, path: 'settings', gates },
  { name: 'Blocked', component: BlockedScreen, path: 'settings/blocked', gates },
];
