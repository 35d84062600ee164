import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';

import { useBadgesQuery, useTabVisitMutation } from '../../data/queries/badges';
import { useVerificationGate } from '../hooks/useVerificationGate';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxScreen } from '../screens/messages/InboxScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { AccountScreen } from '../screens/profile/AccountScreen';
import type { ScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

// The Sell tab opens the listing form above the tabs, so it has no screen of its own.
const renderNothing = () => null;

export function MainTabs({ navigation }: ScreenProps<'Tabs'>) {
  const runIfVerified = useVerificationGate();
  const { data: badges, refetch: refetchBadges } = useBadgesQuery({ isPolling: useIsFocused() });
  const { mutate: recordVisit } = useTabVisitMutation();

  function updateBadges(tabName: keyof TabParamList) {
    if (tabName === 'Orders') {
      recordVisit('orders');
    } else if (tabName === 'Profile') {
      recordVisit('profile');
    } else {
      refetchBadges({ cancelRefetch: false });
    }
  }

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => updateBadges(route.name) })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen
        name="Orders"
        component={OrdersScreen}
        options={{ tabBarBadge: badges?.orders }}
      />
      <Tabs.Screen
        name="Sell"
        listeners={{
          tabPress: event => {
            event.preventDefault();
            runIfVerified(() => navigation.navigate('ListingForm'));
          },
        }}
      >
        {renderNothing}
      </Tabs.Screen>
      <Tabs.Screen
        name="Messages"
        component={InboxScreen}
        options={{ tabBarBadge: badges?.messages }}
      />
      <Tabs.Screen
        name="Profile"
        component={AccountScreen}
        options={{ tabBarBadge: badges?.profile }}
      />
    </Tabs.Navigator>
  );
}
