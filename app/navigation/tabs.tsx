import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CatalogScreen } from '@/app/catalog/catalog-screen';
import { ProfileScreen } from '@/app/profile/profile-screen';
import { ProgramsScreen } from '@/app/programs/programs-screen';
import { TodayScreen } from '@/app/today/today-screen';
import { WorkoutsScreen } from '@/app/workouts/workouts-screen';

import type { TabParams } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Workouts" component={WorkoutsScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Programs" component={ProgramsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
