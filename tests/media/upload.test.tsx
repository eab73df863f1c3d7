import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { ImageInput } from '@/components/images/ImageInput';
import {
  buildUser,
  createPage,
  mockApi,
  pressControl,
  renderRoute,
  renderWithProviders,
} from '@/testing';
import { buildUploadTarget } from '@/testing/mediaBuilders';
import { createUploadError, mockUploads } from '@/testing/mockUploads';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PHOTO = { uri: 'file:///picker/1.jpg', type: 'image', width: 400, height: 300 } as const;

async function chooseFromLibrary(...assets: object[]) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as never);
  await pressControl('button', 'Choose from library');
}

function renderUploadRoute() {
  const targets = [buildUploadTarget('Bori'), buildUploadTarget('Kong')];
  mockApi('GET /staff/upload-targets', createPage(targets));
  return renderRoute('/staff/upload', { user: buildUser({ role: 'staff' }) });
}

function listDogIds({ parts }: ReturnType<typeof mockUploads>[number]) {
  return parts.filter(({ fieldName }) => fieldName === 'dogIds').map((part) => part.string);
}

test('photos are sent with the dogs of the whole selection and their own', async () => {
  const uploads = mockUploads();
  await renderUploadRoute();
  await chooseFromLibrary(PHOTO, PHOTO);

  await pressControl('checkbox', /^Bori,/);
  await pressControl('checkbox', /^Photo 2,/);
  await pressControl('checkbox', /^Kong,/);
  await pressControl('button', 'Send 2');

  await screen.findByText(/All 2 sent/);
  expect(uploads.map(listDogIds)).toEqual([['bori'], ['bori', 'kong']]);
});

test("the selection limit is one that Android's photo picker accepts", async () => {
  await renderUploadRoute();

  await chooseFromLibrary(PHOTO);

  await screen.findByRole('button', { name: 'Send 1' });
  const [options] = jest.mocked(launchImageLibraryAsync).mock.calls[0];
  expect(options?.selectionLimit).toBeLessThanOrEqual(100);
});

test('an untagged photo stops the send', async () => {
  const uploads = mockUploads();
  await renderUploadRoute();
  await chooseFromLibrary(PHOTO);

  await pressControl('button', 'Send 1');

  await screen.findByText('Tag a dog in 1 more photo.');
  expect(uploads).toEqual([]);
});

test('a refused photo can be sent for another dog', async () => {
  const uploads = mockUploads(createUploadError(409, 'dog_not_checked_in'));
  await renderUploadRoute();
  await chooseFromLibrary(PHOTO);
  await pressControl('checkbox', /^Bori,/);
  await pressControl('button', 'Send 1');
  await screen.findByText('Dog not checked in');

  await pressControl('button', 'Change dogs');
  await pressControl('checkbox', /^Bori,/);
  await pressControl('checkbox', /^Kong,/);
  await pressControl('button', 'Save');

  await waitFor(() => expect(uploads.map(listDogIds)).toEqual([['bori'], ['kong']]));
});

test('photos refused for a checked-out dog can be sent for the remaining dogs', async () => {
  const uploads = mockUploads(createUploadError(409, 'dog_not_checked_in', { dogIds: ['bori'] }));
  await renderUploadRoute();
  await chooseFromLibrary(PHOTO);
  await pressControl('checkbox', /^Bori,/);
  await pressControl('checkbox', /^Kong,/);
  await pressControl('button', 'Send 1');

  await pressControl('button', 'Send 1 without the dogs that left');

  await waitFor(() => expect(uploads.map(listDogIds)).toEqual([['bori', 'kong'], ['kong']]));
});

test('a 61 second video is refused before it is sent', async () => {
  await renderUploadRoute();

  await chooseFromLibrary({ ...PHOTO, type: 'video', duration: 61_000 });

  expect(await screen.findByText('Videos can be up to 60 seconds long.')).toBeOnTheScreen();
});

test('a denied camera permission offers the Settings', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  const app = await renderUploadRoute();

  await pressControl('button', 'Take a photo');
  await pressControl('button', 'Open Settings');

  await waitFor(() => expect(app.adapters.systemSettings.open).toHaveBeenCalled());
});

test('ImageInput uploads a large photo downscaled along its upright long edge', async () => {
  const storedImage = { key: 'key-1', thumbnailUrl: 'http://api.test/files/1' };
  const uploads = mockUploads({ status: 201, data: storedImage });
  const saveAsync = async () => ({ uri: 'file:///cache/small.jpg' });
  const image = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  const onChange = jest.fn();
  renderWithProviders(<ImageInput label="Photo" value={[]} onChange={onChange} />);

  await pressControl('button', 'Add photo');
  await chooseFromLibrary({ ...PHOTO, width: 4032, height: 3024, mimeType: 'image/heic' });

  await waitFor(() => expect(onChange).toHaveBeenCalledWith([storedImage]));
  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
  expect(uploads[0]?.parts).toMatchObject([{ uri: 'file:///cache/small.jpg', type: 'image/jpeg' }]);
});
