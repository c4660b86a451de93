import { useNavigation } from '@react-navigation/native';

/** A screen opened by a link may have nothing under it, and then leads to the gate's first screen. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
}
