import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Dashboard: undefined;
  Trips: undefined;
  Holeshots: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TripRecording: undefined;
  TripDetail: { tripId: string };
  EditWaypoints: { tripId: string };
  NoteViewer: { tripId: string; noteId: string };
  MoviePlayer: { tripId: string };
  HoleshotRun: undefined;
  /** Without `holeshotId`, the unsaved result. */
  HoleshotResult: { holeshotId: string } | undefined;
  HoleshotCompare: { holeshotIds: string[] };
  ImportExport: undefined;
  ShareTrip: { tripId: string };
  ReceiveTrip: undefined;
  Feedback: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// Types useNavigation() throughout the app, as React Navigation prescribes.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
