import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useRef, useState } from 'react';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { uncoverControls } from '@/components/hooks/useSeen';
import { useMe } from '@/components/hooks/useWorkspace';
import { linkingRoot } from '@/services/host';
import { palette } from '@/styles/tokens';
import DoubleTapShield from './DoubleTapShield';
import { SCREENS } from './screens';
import TabBar from './TabBar';
import { useNotices } from './useNotices';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.page, primary: palette.emerald } };

const pathsOf = (screens) => Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

// A link can open another meter in the screen that is showing one. It must not inherit what was typed there.
const ownState = ({ route: { params }, children }) => (
  <Fragment key={params?.serial ?? params?.uid}>{children}</Fragment>
);

function linkingFor({ tabs, details }) {
  const { prefixes, path } = linkingRoot;
  return {
    prefixes,
    config: { path, initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(details) } },
  };
}

function RoleTabs() {
  const { tabs } = SCREENS[useMe().role];
  const tabBarPosition = useIsDesk() ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {Object.entries(tabs).map(([name, { getComponent }]) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

export default function RoleNavigator({ role }) {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const routeKey = useRef(null);
  useNotices(navigation, ready);

  // A change of filter is a change of state too, but shows no other screen.
  function onMove() {
    const { key } = navigation.getCurrentRoute();
    if (routeKey.current !== key) uncoverControls();
    routeKey.current = key;
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linkingFor(SCREENS[role])}
      documentTitle={{ formatter: () => 'Meter Tracker' }}
      onStateChange={onMove}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenLayout={ownState} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {Object.entries(SCREENS[role].details).map(([name, { getComponent }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      <DoubleTapShield />
    </NavigationContainer>
  );
}
