import { createDrawerNavigator } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { MainStack } from './MainStack';
import { ROUTES } from './routes';
import { SideMenu } from './SideMenu';
import { colors, sizes } from '../constants/theme';
import { useReceiptRetries } from '../hooks/useReceipts';
import { useServerEvents } from '../hooks/useServerEvents';

const Drawer = createDrawerNavigator();

function getDrawerOptions({ route }) {
  return {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: { width: sizes.sideMenu, overflow: 'hidden' },
    overlayColor: colors.backdrop,
    // On other screens the edge swipe belongs to the stack's back gesture.
    swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? ROUTES.home) === ROUTES.home
  };
}

/** The side menu over the stack of signed-in screens. */
export function MainNavigator() {
  useServerEvents();
  useReceiptRetries();

  return (
    <Drawer.Navigator
      drawerContent={(props) => <SideMenu {...props} />}
      screenOptions={getDrawerOptions}
    >
      <Drawer.Screen name={ROUTES.main} component={MainStack} />
    </Drawer.Navigator>
  );
}
