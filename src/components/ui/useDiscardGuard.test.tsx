import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { createWrapper, pressButton } from '@/testing';

import { Button, useDiscardGuard } from '.';

function DirtyForm() {
  const releaseGuard = useDiscardGuard(true);
  const save = () => {
    releaseGuard();
    router.replace('/');
  };
  return <Button label="Save" onPress={save} />;
}

function renderNestedForm() {
  const routes = {
    _layout: () => <Stack />,
    index: () => null,
    'nested/_layout': () => <Stack />,
    'nested/form': DirtyForm,
  };
  const app = renderRouter(routes, { wrapper: createWrapper() });
  act(() => router.push('/nested/form'));
  return app;
}

test.each([
  ['Keep editing', '/nested/form'],
  ['Discard', '/'],
])('going back and answering %s ends at %s', async (buttonName, expectedPathname) => {
  const app = renderNestedForm();
  act(() => router.back());

  await pressButton(buttonName);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('a released guard lets a parent stack replace the form', async () => {
  const app = renderNestedForm();

  await pressButton('Save');

  expect(app.getPathname()).toBe('/');
});
