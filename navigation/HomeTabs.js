import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../components/Screen';
import { useChatsBadge } from '../hooks/chat/useChatsBadge';
import { useTheme } from '../hooks/useTheme';
import { ChatsScreen } from '../views/chat/ChatsScreen';
import { FeedScreen } from '../views/feed/FeedScreen';
import { PeopleScreen } from '../views/people/PeopleScreen';
import { PlacesScreen } from '../views/places/PlacesScreen';
import { PlansScreen } from '../views/plans/PlansScreen';
import { CapsuleTabBar } from './CapsuleTabBar';

const Tabs = createBottomTabNavigator();

export const TABS = [
  { name: 'Places', path: 'places', icon: 'compass', getComponent: () => PlacesScreen },
  { name: 'Feed', path: 'feed', icon: 'newspaper', getComponent: () => FeedScreen },
  { name: 'Plans', path: 'plans', icon: 'sunny', getComponent: () => PlansScreen },
  { name: 'People', path: 'people', icon: 'people', getComponent: () => PeopleScreen },
  { name: 'Chats', path: 'chats', icon: 'chatbubbles', getComponent: () => ChatsScreen },
];

/** Tabs are clear and stay mounted, so those behind would show through on the web. */
function ShownWhenFocused({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

export function HomeTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const badges = { Chats: useChatsBadge() };
  return (
    <Screen sky>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <CapsuleTabBar {...props} />}
        screenLayout={({ children }) => <ShownWhenFocused>{children}</ShownWhenFocused>}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.clear } }}
      >
        {TABS.map(({ name, path, icon, getComponent }) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ icon, tabBarLabel: t(`tabs.${path}`), tabBarBadge: badges[name] }}
          />
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } });
