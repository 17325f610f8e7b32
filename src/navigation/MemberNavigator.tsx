import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BeanDetailScreen } from '../screens/BeanDetailScreen';
import { BeanFormScreen } from '../screens/BeanFormScreen';
import { CompanyExportScreen } from '../screens/CompanyExportScreen';
import { ComparisonScreen } from '../screens/ComparisonScreen';
import { CuppingFormScreen } from '../screens/CuppingFormScreen';
import { DefaultsScreen } from '../screens/DefaultsScreen';
import { MemberDetailScreen } from '../screens/MemberDetailScreen';
import { PackFormScreen } from '../screens/PackFormScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { UnsyncedChangesScreen } from '../screens/UnsyncedChangesScreen';
import { useAppTheme } from '../theme/useAppTheme';
import { HomeTabs } from './HomeTabs';
import type { MemberStackParamList } from './types';

const Stack = createNativeStackNavigator<MemberStackParamList>();

export function MemberNavigator() {
  const { navigation } = useAppTheme();
  return (
    <NavigationContainer theme={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="BeanDetail" component={BeanDetailScreen} />
        <Stack.Screen name="BeanForm" component={BeanFormScreen} />
        <Stack.Screen name="PackForm" component={PackFormScreen} />
        <Stack.Screen name="CuppingForm" component={CuppingFormScreen} />
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          // On iOS, a back swipe that can start anywhere would take over slider drags.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
        <Stack.Screen name="Defaults" component={DefaultsScreen} />
        <Stack.Screen name="CompanyExport" component={CompanyExportScreen} />
        <Stack.Screen name="UnsyncedChanges" component={UnsyncedChangesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
