import type { PushNotifications } from '@/device/pushNotifications';

const TOKEN_KEY = 'dev.pushToken';

export const fakePushNotifications: PushNotifications = {
  async getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return { token, platform: 'android' };
  },
  unregister: async () => localStorage.removeItem(TOKEN_KEY),
  subscribe: () => () => undefined,
};
