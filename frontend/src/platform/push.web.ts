/** A browser cannot show a notification at a set time without a vendor's push server. */
export const localPushService = (): null => null;
