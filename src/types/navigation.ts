import { type NavigatorScreenParams } from '@react-navigation/native';
import { type NativeStackScreenProps } from '@react-navigation/native-stack';

import { type SharedTrip } from '../api/types';

export type TabParamList = {
  Map: undefined;
  Calendar: undefined;
  Friends: undefined;
  Profile: undefined;
};

export type TripPrefill = Partial<Pick<SharedTrip, 'title' | 'city' | 'startDate' | 'endDate'>>;

export type RootStackParamList = {
  Welcome: undefined;
  EnterInvite: undefined;
  Invite: { code: string };
  Waitlist: undefined;
  WaitlistConfirmation: { email: string };
  SignIn: undefined;
  VerifyCode: { email: string };
  NoAccount: undefined;
  CreateProfile: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddTrip: { prefill?: TripPrefill } | undefined;
  EditTrip: { tripId: string };
  /** Corrects the mutation queue entry `entryId`, which the server rejected. */
  CorrectTrip: { entryId: string };
  TripDetail: { tripId: string };
  ImportBooking: undefined;
  ImportCalendar: undefined;
  AddDocument: { tripId: string };
  EditDocument: { documentId: string };
  CorrectDocument: { entryId: string };
  DocumentViewer: { documentId: string };
  Notifications: undefined;
  Friend: { userId: string };
  Circle: { circleId?: string } | undefined;
  Invites: undefined;
  FindContacts: undefined;
  EditProfile: undefined;
  CalendarSubscription: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}
