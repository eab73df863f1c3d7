import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/network/apiError';
import { pressButton, renderWithProviders } from '@/testing';

import { Button, confirmAction, getImageCacheKey, QueryView, Sheet, Text } from '.';

function renderQueryView(state: { data?: string; error?: ApiError }) {
  const query = { data: undefined, error: null, isFetching: false, refetch: jest.fn(), ...state };
  renderWithProviders(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
  return query;
}

test('QueryView exposes its skeleton to screen readers as a progress bar', () => {
  renderQueryView({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('QueryView keeps cached data when a refetch fails offline', () => {
  renderQueryView({ data: 'Bori', error: new ApiError('offline', null) });

  expect(screen.getByText('Bori')).toBeOnTheScreen();
});

test('QueryView refetches when Retry is pressed', async () => {
  const query = renderQueryView({ error: new ApiError('unknown', 500) });

  await pressButton('Retry');

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('QueryView hides cached data after a 404', () => {
  renderQueryView({ data: 'Bori', error: new ApiError('not_found', 404) });

  expect(screen.queryByText('Bori')).toBeNull();
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

test('a loading Button ignores presses', async () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Save" loading onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('confirmAction resolves after %s to %s', async (buttonName, expectedResult) => {
  renderWithProviders(<></>);
  const onResult = jest.fn();
  const options = { title: 'Delete Bori?', message: 'The diary is lost.', confirmLabel: 'Delete' };
  act(() => void confirmAction(options).then(onResult));

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('a dirty Sheet answered with %s closes %d times', async (buttonName, expectedCloseCount) => {
  const onClose = jest.fn();
  renderWithProviders(<Sheet visible isDirty title="Note" onClose={onClose} />);

  await pressButton('Close');
  await pressButton(buttonName);

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

test('getImageCacheKey drops the signature', () => {
  expect(getImageCacheKey('https://api.test/files/a.jpg?signature=1')).toBe(
    'https://api.test/files/a.jpg',
  );
});
