import { createTestNotifications, type TestNotifications } from '@/testing/test-notifications';

declare global {
  interface Window {
    /** Lets the end-to-end tests read and tap notifications. */
    previewNotifications: TestNotifications;
  }
}

/** Holds a notification's data, to start the app as a tap on it would. */
const LAUNCH_TAP_KEY = 'preview.launchTap';

export const notifications = createTestNotifications();
window.previewNotifications = notifications;

const launchTap = localStorage.getItem(LAUNCH_TAP_KEY);
localStorage.removeItem(LAUNCH_TAP_KEY);
if (launchTap) notifications.tap(JSON.parse(launchTap));
