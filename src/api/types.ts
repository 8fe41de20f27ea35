import { type components } from './schema';

export type Schemas = components['schemas'];

export type Circle = Schemas['Circle'];
export type City = Schemas['City'];
export type Friend = Schemas['Friend'];
export type Overlap = Schemas['Overlap'];
export type OwnTrip = Schemas['OwnTrip'];
export type Profile = Schemas['Profile'];
export type SharedTrip = Schemas['SharedTrip'];
export type TripDocument = Schemas['Document'];
