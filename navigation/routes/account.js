import { SetupScreen } from '../../views/account/SetupScreen';
import { SignInScreen } from '../../views/account/SignInScreen';
import { MembershipScreen } from '../../views/membership/MembershipScreen';
import { PaywallScreen } from '../../views/membership/PaywallScreen';

export const accountRoutes = [
  { name: 'SignIn', getComponent: () => SignInScreen, path: 'sign-in', gates: ['signedOut'] },
  { name: 'Setup', getComponent: () => SetupScreen, path: 'setup', gates: ['setup'] },
  { name: 'Paywall', getComponent: () => PaywallScreen, path: 'join', gates: ['paywall'] },
  { name: 'Membership', getComponent: () => MembershipScreen, path: 'membership', gates: ['open', 'paywall'] },
];
