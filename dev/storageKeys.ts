/** The localStorage keys of the dev entry. Playwright sets them before the app starts. */
export const STORAGE_KEYS = {
  apiUrl: 'dev.apiUrl',
  session: 'dev.session',
  isToolbarHidden: 'dev.isToolbarHidden',
  notificationPermission: 'dev.notificationPermission',
  /** Denies the camera and the photo library. */
  isMediaDenied: 'dev.isMediaDenied',
  fontScale: 'dev.fontScale',
  deviceEvents: 'dev.deviceEvents',
};
