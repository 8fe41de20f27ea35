/**
 * The first element of every query key is the resource name that the server sends in its WebSocket
 * change events. These are the keys that the sync layer reads or writes.
 */
export const OWN_TRIPS_KEY = ['trips', 'own'];
export const FRIEND_TRIPS_KEY = ['trips', 'friends'];
export const DOCUMENTS_KEY = ['documents'];
export const PROFILE_KEY = ['profile'];
