import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

import { useAppleSignIn } from '../../hooks/account/useAppleSignIn';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 52;

export function AppleButton() {
  const { dark } = useTheme();
  const { offered, start } = useAppleSignIn();
  if (!offered) return null;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={HEIGHT / 2}
      style={{ height: HEIGHT }}
      onPress={start}
    />
  );
}
