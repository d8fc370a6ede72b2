import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppointmentsScreen } from '../components/appointments';
import { HomeScreen } from '../components/home';
import { LoansScreen } from '../components/loans';
import { MoreScreen } from '../components/more';
import { PayScreen } from '../components/pay';
import { Text } from '../components/ui';
import { t } from '../locales/i18n';
import { colors, sizes } from '../theme';
import { SignedInEffects } from './SignedInEffects';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

// "Appointments" needs more than a fifth of a 320 pt screen.
const WIDE_TAB_STYLE = { minWidth: sizes.wideTab };

function getTabOptions(
  name: keyof TabParamList,
  Icon: LucideIcon
): BottomTabNavigationOptions {
  const title = t(`common.tabs.${name}`);
  return {
    title,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="tabLabel"
        color={focused ? 'accent' : 'muted'}
        allowFontScaling={false}
      >
        {title}
      </Text>
    ),
    tabBarIcon: ({ color }) => <Icon size={sizes.iconLarge} color={color} />,
  };
}

export function TabNavigator(): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',

          tabBarStyle: { height: sizes.tabBar + insets.bottom },
        }}
      >
        <Tab.Screen
          name="Home"
          component={HomeScreen}
          options={getTabOptions('Home', House)}
        />
        <Tab.Screen
          name="Loans"
          component={LoansScreen}
          options={getTabOptions('Loans', Landmark)}
        />
        <Tab.Screen
          name="Pay"
          component={PayScreen}
          options={getTabOptions('Pay', Wallet)}
        />
        <Tab.Screen
          name="Appointments"
          component={AppointmentsScreen}
          options={{
            ...getTabOptions('Appointments', Calendar),
            tabBarItemStyle: WIDE_TAB_STYLE,
          }}
        />
        <Tab.Screen
          name="More"
          component={MoreScreen}
          options={getTabOptions('More', Ellipsis)}
        />
      </Tab.Navigator>
      <SignedInEffects />
    </>
  );
}
