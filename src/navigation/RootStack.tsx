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

export function RootStack(): ReactNode {
  const { account } = useSessionControls();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A new navigationKey removes every open screen when the account changes. */}
      <Stack.Group navigationKey={account?.userId ?? 'signedOut'}>
        {account ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="TripDetail"
              component={TripDetailScreen}
              getId={({ params }) => params.tripId}
            />
            <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="Friend" component={FriendScreen} />
            <Stack.Screen name="Circle" component={CircleScreen} />
            <Stack.Screen name="Invites" component={InvitesScreen} />
            <Stack.Screen name="FindContacts" component={FindContactsScreen} />
            <Stack.Screen name="CalendarSubscription" component={CalendarSubscriptionScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
              <Stack.Screen name="AddTrip" component={AddTripScreen} />
              <Stack.Screen name="EditTrip" component={EditTripScreen} />
              <Stack.Screen name="CorrectTrip" component={CorrectTripScreen} />
              <Stack.Screen name="ImportBooking" component={ImportBookingScreen} />
              <Stack.Screen name="ImportCalendar" component={ImportCalendarScreen} />
              <Stack.Screen name="AddDocument" component={AddDocumentScreen} />
              <Stack.Screen name="EditDocument" component={EditDocumentScreen} />
              <Stack.Screen name="CorrectDocument" component={CorrectDocumentScreen} />
              <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {/* A member reaches these too, from an invite link or after the token expired. */}
        <Stack.Screen name="EnterInvite" component={EnterInviteScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="Waitlist" component={WaitlistScreen} />
        <Stack.Screen name="WaitlistConfirmation" component={WaitlistConfirmationScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="NoAccount" component={NoAccountScreen} />
        <Stack.Screen name="CreateProfile" component={CreateProfileScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
