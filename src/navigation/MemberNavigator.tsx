import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';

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

/** With Metro's inline requires, `getComponent` keeps a screen's modules unloaded until it opens. */
export const MemberNavigator = memo(function MemberNavigator() {
  const { navigation } = useAppTheme();
  return (
    <NavigationContainer theme={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="BeanDetail" getComponent={() => BeanDetailScreen} />
        <Stack.Screen name="BeanForm" getComponent={() => BeanFormScreen} />
        <Stack.Screen name="PackForm" getComponent={() => PackFormScreen} />
        <Stack.Screen name="CuppingForm" getComponent={() => CuppingFormScreen} />
        <Stack.Screen
          name="Session"
          getComponent={() => SessionScreen}
          // On iOS, a back swipe that can start anywhere would take over slider drags.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Comparison" getComponent={() => ComparisonScreen} />
        <Stack.Screen name="MemberDetail" getComponent={() => MemberDetailScreen} />
        <Stack.Screen name="Defaults" getComponent={() => DefaultsScreen} />
        <Stack.Screen name="CompanyExport" getComponent={() => CompanyExportScreen} />
        <Stack.Screen name="UnsyncedChanges" getComponent={() => UnsyncedChangesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
