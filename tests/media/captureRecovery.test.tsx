import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { buildUser, createPage, mockApi, pressButton, renderRoute } from '@/testing';
import { buildUploadTarget } from '@/testing/mediaBuilders';
import { mockUploads } from '@/testing/mockUploads';

import version1 from '../storage/version1.json';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
}));

function buildCameraResult(uri: string) {
  const asset = { uri, type: 'image' as const, width: 400, height: 300 };
  return { canceled: false as const, assets: [asset] };
}

function launchApp(url: string) {
  mockApi('GET /staff/upload-targets', createPage([buildUploadTarget('Bori')]));
  return renderRoute(url, { user: buildUser({ role: 'staff' }) });
}

function storeInterruptedDraft() {
  return AsyncStorage.setItem('uploadDraft:user-1', JSON.stringify(version1.uploadDraft));
}

async function takeFirstPhoto() {
  jest.mocked(launchCameraAsync).mockResolvedValue(buildCameraResult('file:///camera/1.jpg'));
  await pressButton('Take a photo');
  await screen.findByRole('checkbox', { name: /^Photo 1,/ });
}

test('a launch after a kill during capture restores the tagged selection and the new shot', async () => {
  const uploads = mockUploads();
  const killedApp = await launchApp('/staff/upload');
  await takeFirstPhoto();
  fireEvent.press(screen.getByRole('checkbox', { name: /^Bori,/ }));
  jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}));
  await pressButton('Take a photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalledTimes(2));
  killedApp.unmount();
  jest.mocked(getPendingResultAsync).mockResolvedValue(buildCameraResult('file:///camera/2.jpg'));

  const app = await launchApp('/');
  await screen.findByRole('checkbox', { name: /^Bori,/, checked: true });
  await pressButton('Send 2');

  await waitFor(() => expect(uploads).toHaveLength(2));
  const savedUris = jest.mocked(app.adapters.uploadFileStore.save).mock.calls.map(([, uri]) => uri);
  expect(savedUris).toEqual(['file:///camera/1.jpg', 'file:///camera/2.jpg']);
});

test('a draft stored in version 1 is restored when the camera left no result', async () => {
  await storeInterruptedDraft();
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);

  await launchApp('/');

  expect(await screen.findByRole('checkbox', { name: /^Photo 1,.*Bori/ })).toBeOnTheScreen();
});

test('a recovered shot is kept when the stored draft cannot be deleted', async () => {
  await storeInterruptedDraft();
  jest.mocked(getPendingResultAsync).mockResolvedValue(buildCameraResult('file:///camera/2.jpg'));
  jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('disk I/O error'));

  await launchApp('/');

  expect(await screen.findByRole('checkbox', { name: /^Photo 2,/ })).toBeOnTheScreen();
});

test('a recovered video over the length limit is refused', async () => {
  await storeInterruptedDraft();
  const video = { uri: 'file:///camera/2.mp4', width: 400, height: 300, duration: 90_000 };
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...video, type: 'video' }] });

  await launchApp('/');

  expect(await screen.findByText('Videos can be up to 60 seconds long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send 1' })).toBeOnTheScreen();
});

test("a failed recovery is reported without the error's message", async () => {
  await AsyncStorage.setItem('uploadDraft:user-1', JSON.stringify({ version: 99, data: 'Bori' }));
  const consents = ['terms', 'privacy', 'age', 'crash_reports'] as const;

  const app = await renderRoute('/', {
    user: buildUser({ role: 'staff', consents: [...consents] }),
  });

  const recordError = jest.mocked(app.adapters.crashReporter.recordError);
  await waitFor(() => expect(recordError).toHaveBeenCalled());
  expect(recordError.mock.calls[0][0].message).toBe('ApiError');
});

test('a completed capture leaves no stored draft', async () => {
  await launchApp('/staff/upload');

  await takeFirstPhoto();

  expect(await AsyncStorage.getItem('uploadDraft:user-1')).toBeNull();
});
