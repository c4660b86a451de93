import { SetupScreen } from '../../views/account/SetupScreen';
import { SignInScreen } from '../../views/account/SignInScreen';
import { MembershipScreen } from '../../views/membership/MembershipScreen';
import { PaywallScreen } from '../../views/membership/PaywallScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', gates: ['signedOut'] },
  { name: 'Setup', component: SetupScreen, path: 'setup', gates: ['setup'] },
  { name: 'Paywall', component: PaywallScreen, path: 'join', gates: ['paywall'] },
  { name: 'Membership', component: MembershipScreen, path: 'membership', gates: ['open', 'paywall'] },
];
