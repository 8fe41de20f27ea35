import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode } from 'react';

import { TabNavigator } from './TabNavigator';
import { CreateProfileScreen } from '../features/auth/screens/CreateProfileScreen';
import { EnterInviteScreen } from '../features/auth/screens/EnterInviteScreen';
import { InviteScreen } from '../features/auth/screens/InviteScreen';
import { NoAccountScreen } from '../features/auth/screens/NoAccountScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '../features/auth/screens/VerifyCodeScreen';
import { WaitlistConfirmationScreen } from '../features/auth/screens/WaitlistConfirmationScreen';
import { WaitlistScreen } from '../features/auth/screens/WaitlistScreen';
import { WelcomeScreen } from '../features/auth/screens/WelcomeScreen';
import { FindContactsScreen } from '../features/contacts/screens/FindContactsScreen';
import { AddDocumentScreen } from '../features/documents/screens/AddDocumentScreen';
import { CorrectDocumentScreen } from '../features/documents/screens/CorrectDocumentScreen';
import { DocumentViewerScreen } from '../features/documents/screens/DocumentViewerScreen';
import { EditDocumentScreen } from '../features/documents/screens/EditDocumentScreen';
import { CircleScreen } from '../features/friends/screens/CircleScreen';
import { FriendScreen } from '../features/friends/screens/FriendScreen';
import { InvitesScreen } from '../features/friends/screens/InvitesScreen';
import { ImportBookingScreen } from '../features/imports/screens/ImportBookingScreen';
import { ImportCalendarScreen } from '../features/imports/screens/ImportCalendarScreen';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { AboutScreen } from '../features/profile/screens/AboutScreen';
import { CalendarSubscriptionScreen } from '../features/profile/screens/CalendarSubscriptionScreen';
import { EditProfileScreen } from '../features/profile/screens/EditProfileScreen';
import { AddTripScreen } from '../features/trips/screens/AddTripScreen';
import { CorrectTripScreen } from '../features/trips/screens/CorrectTripScreen';
import { EditTripScreen } from '../features/trips/screens/EditTripScreen';
import { TripDetailScreen } from '../features/trips/screens/TripDetailScreen';
import { useSessionControls } from '../sync/AccountContext';
import { type RootStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With Metro's inline requires, `getComponent` evaluates a screen's module only when the screen opens. */
export function RootStack(): ReactNode {
  const { account } = useSessionControls();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A new navigationKey removes every open screen when the account changes. */}
      <Stack.Group navigationKey={account?.userId ?? 'signedOut'}>
        {account ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen
              name="TripDetail"
              getComponent={() => TripDetailScreen}
              getId={({ params }) => params.tripId}
            />
            <Stack.Screen name="DocumentViewer" getComponent={() => DocumentViewerScreen} />
            <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
            <Stack.Screen name="Friend" getComponent={() => FriendScreen} />
            <Stack.Screen name="Circle" getComponent={() => CircleScreen} />
            <Stack.Screen name="Invites" getComponent={() => InvitesScreen} />
            <Stack.Screen name="FindContacts" getComponent={() => FindContactsScreen} />
            <Stack.Screen name="CalendarSubscription" getComponent={() => CalendarSubscriptionScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
              <Stack.Screen name="AddTrip" getComponent={() => AddTripScreen} />
              <Stack.Screen name="EditTrip" getComponent={() => EditTripScreen} />
              <Stack.Screen name="CorrectTrip" getComponent={() => CorrectTripScreen} />
              <Stack.Screen name="ImportBooking" getComponent={() => ImportBookingScreen} />
              <Stack.Screen name="ImportCalendar" getComponent={() => ImportCalendarScreen} />
              <Stack.Screen name="AddDocument" getComponent={() => AddDocumentScreen} />
              <Stack.Screen name="EditDocument" getComponent={() => EditDocumentScreen} />
              <Stack.Screen name="CorrectDocument" getComponent={() => CorrectDocumentScreen} />
              <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
        {/* A member reaches these too, from an invite link or after the token expired. */}
        <Stack.Screen name="EnterInvite" getComponent={() => EnterInviteScreen} />
        <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
        <Stack.Screen name="Waitlist" getComponent={() => WaitlistScreen} />
        <Stack.Screen name="WaitlistConfirmation" getComponent={() => WaitlistConfirmationScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="VerifyCode" getComponent={() => VerifyCodeScreen} />
        <Stack.Screen name="NoAccount" getComponent={() => NoAccountScreen} />
        <Stack.Screen name="CreateProfile" getComponent={() => CreateProfileScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
