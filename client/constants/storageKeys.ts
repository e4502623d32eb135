/** The AsyncStorage key of the signed-in user's profile. */
export const STORED_USER_KEY = "signed-in-user:v1";
