import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildUser, createTestAdapters, renderWithProviders } from '@/testing';

const CONSENTING_USER = buildUser({ consents: ['terms', 'privacy', 'age', 'crash_reports'] });

let shouldThrow: boolean;

function FaultyComponent() {
  if (shouldThrow) throw new TypeError('No dog of jiwoo@example.org is named Bori');
  return <Text>Recovered</Text>;
}

function renderFaultyComponent(user = buildUser()) {
  const { crashReporter } = createTestAdapters();
  renderWithProviders(<FaultyComponent />, { user, adapters: { crashReporter } });
  return jest.mocked(crashReporter);
}

beforeEach(() => {
  shouldThrow = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('a render error is not reported without consent', () => {
  const crashReporter = renderFaultyComponent();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(crashReporter.recordError).not.toHaveBeenCalled();
});

test('a render error is reported with consent', () => {
  const crashReporter = renderFaultyComponent(CONSENTING_USER);

  expect(crashReporter.recordError.mock.calls[0][0].stack).toContain('FaultyComponent');
});

test("a report leaves out the error's message", () => {
  const crashReporter = renderFaultyComponent(CONSENTING_USER);

  const [error] = crashReporter.recordError.mock.calls[0];
  expect(error.message).toBe('TypeError');
  expect(error.stack).not.toMatch(/jiwoo|Bori/);
});

test('Retry renders the app again', () => {
  renderFaultyComponent();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
