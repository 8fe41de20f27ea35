import auth from './auth.json';
import bookingImport from './bookingImport.json';
import calendar from './calendar.json';
import calendarImport from './calendarImport.json';
import common from './common.json';
import contacts from './contacts.json';
import documents from './documents.json';
import errors from './errors.json';
import friends from './friends.json';
import map from './map.json';
import notifications from './notifications.json';
import overlaps from './overlaps.json';
import profile from './profile.json';
import sync from './sync.json';
import trips from './trips.json';
import weather from './weather.json';

export const en = {
  auth,
  bookingImport,
  calendar,
  calendarImport,
  common,
  contacts,
  documents,
  errors,
  friends,
  map,
  notifications,
  overlaps,
  profile,
  sync,
  trips,
  weather,
};
