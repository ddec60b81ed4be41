import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, type IconComponent } from '../primitives';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { PetsScreen } from '../screens/pets/PetsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { sizes, spacing } from '../theme';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = sizes.touchTarget + spacing.md;

const Tab = createBottomTabNavigator<TabParamList>();

function getIconOptions(icon: IconComponent): BottomTabNavigationOptions {
  return { tabBarIcon: ({ focused }) => <Icon icon={icon} size="lg" color={focused ? 'accent' : 'textSubtle'} /> };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // A hidden tab does not render when a dose is logged.
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <Text variant="caption" color={focused ? 'accent' : 'textSubtle'} numberOfLines={1} allowFontScaling={false}>
            {children}
          </Text>
        ),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={getIconOptions(CalendarCheck)} />
      <Tab.Screen name="Pets" component={PetsScreen} options={getIconOptions(PawPrint)} />
      <Tab.Screen name="Household" component={HouseholdScreen} options={getIconOptions(Users)} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={getIconOptions(Settings)} />
    </Tab.Navigator>
  );
}
