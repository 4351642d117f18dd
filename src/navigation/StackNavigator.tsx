import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '../screens/AboutScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { EditWaypointsScreen } from '../screens/EditWaypointsScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { HoleshotCompareScreen } from '../screens/HoleshotCompareScreen';
import { HoleshotResultScreen } from '../screens/HoleshotResultScreen';
import { HoleshotRunScreen } from '../screens/HoleshotRunScreen';
import { HoleshotsScreen } from '../screens/HoleshotsScreen';
import { ImportExportScreen } from '../screens/ImportExportScreen';
import { MoviePlayerScreen } from '../screens/MoviePlayerScreen';
import { NoteViewerScreen } from '../screens/NoteViewerScreen';
import { ReceiveTripScreen } from '../screens/ReceiveTripScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareTripScreen } from '../screens/ShareTripScreen';
import { TripDetailScreen } from '../screens/TripDetailScreen';
import { TripRecordingScreen } from '../screens/TripRecordingScreen';
import { TripsScreen } from '../screens/TripsScreen';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Holeshots" component={HoleshotsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** No route is presented as a native modal, which would cover the sheets and toasts. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="TripRecording"
        component={TripRecordingScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Screen
        name="TripDetail"
        component={TripDetailScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="EditWaypoints"
        component={EditWaypointsScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="NoteViewer"
        component={NoteViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen
        name="MoviePlayer"
        component={MoviePlayerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen
        name="HoleshotRun"
        component={HoleshotRunScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="HoleshotResult"
        component={HoleshotResultScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="HoleshotCompare" component={HoleshotCompareScreen} />
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="ShareTrip" component={ShareTripScreen} />
      <Stack.Screen name="ReceiveTrip" component={ReceiveTripScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
