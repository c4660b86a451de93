// Apple's sign-in sheet exists only on its own devices.
export const AppleButton = () => null;
