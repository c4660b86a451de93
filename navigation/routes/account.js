import { SignInScreen } from '../../views/account/SignInScreen';

export const accountRoutes = [{ name: 'SignIn', component: SignInScreen, path: 'sign-in', gates: ['signedOut'] }];
