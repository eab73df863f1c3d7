import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { setApiUrl } from '@/network/apiClient';
import { queryClient } from '@/query/queryClient';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { configureValidationMessages } from '@/validation/defaultMessages';

import { API_URL, mockServer } from './mockApi';

configure({ asyncUtilTimeout: 10_000 });
configureValidationMessages();
setApiUrl(API_URL);

beforeAll(() => mockServer.listen());

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  mockServer.resetHandlers();
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

afterAll(() => {
  // Clearing cancels the garbage collection timers that would keep Jest running.
  queryClient.clear();
  mockServer.close();
});
