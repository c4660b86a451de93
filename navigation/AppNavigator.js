import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';

import { CentredScreen } from '../components/CentredScreen';
import { NoticeOverlay } from '../components/chat/NoticeOverlay';
import { QueryStatus } from '../components/QueryStatus';
import { Screen } from '../components/Screen';
import { useGate } from '../hooks/useGate';
import { useServerFacts } from '../hooks/useServerFacts';
import { useTheme } from '../hooks/useTheme';
import { linking } from './linking';
import { routesAt } from './routes';

const Pages = createNativeStackNavigator();

export function AppNavigator() {
  const { ready, gate, account } = useGate();
  const { dark } = useTheme();
  const neutralName = useServerFacts().data?.name ?? Constants.expoConfig?.name;

  // Reading the device takes less time than drawing a spinner would.
  if (!ready) return <Screen />;
  if (!gate) {
    return (
      <CentredScreen>
        <QueryStatus query={account} />
      </CentredScreen>
    );
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={dark ? DarkTheme : DefaultTheme}
      documentTitle={{ formatter: () => neutralName }}
    >
      <BottomSheetModalProvider>
        <Pages.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{ headerShown: false }}>
          <Pages.Group navigationKey={gate}>
            {routesAt(gate, account.data?.role).map(({ name, getComponent, options }) => (
              <Pages.Screen key={name} name={name} getComponent={getComponent} options={options} />
            ))}
          </Pages.Group>
        </Pages.Navigator>
        {gate === 'open' && <NoticeOverlay />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
