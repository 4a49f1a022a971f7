import { createTestNotifications } from '@/testing/test-notifications';

export const notifications = createTestNotifications();
