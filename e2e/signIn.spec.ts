import type { Page } from '@playwright/test';

import { findSignInCode } from '../dev/testLogins';

import type { ApiClient } from './support/ApiClient';
import { expect, setOffline, test } from './support/fixtures';

async function enterCode(page: Page, api: ApiClient, identifier: string) {
  await expect(page.getByText('Enter your code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(findSignInCode(await api.listOutbox(), identifier));
}

async function signInByEmail(page: Page, api: ApiClient, address: string) {
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(address.toUpperCase());
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, api, address);
}

test('a new user signs in by phone and completes onboarding', async ({ api, openApp }) => {
  const page = await openApp(null);

  await page.getByLabel('Phone number').fill('010-1234-5678');
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, api, '+821012345678');
  for (const name of [/terms/, /privacy/, /14 or older/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await page.getByLabel('Display name').fill('Jiwoo');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Staff' })).toBeHidden();
});

test('a link opens after sign-in, with Home beneath it', async ({ api, createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(null, '/settings/profile');

  await signInByEmail(page, api, user.authId);

  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an expired access token is refreshed', async ({ createUser, openApp, setClock }) => {
  const page = await openApp(await createUser(), '/settings/profile');
  await page.getByLabel('Display name').fill('Mina');

  await setClock('2027-03-01T12:00:00+09:00');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved')).toBeVisible();
});

test('the app starts offline into the stored session', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/settings');
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('currentUser'));

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Edit profile, Jiwoo' })).toBeVisible();
});

test('the next user starts at Home after a sign-out', async ({ api, createUser, openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Jiwoo' }), '/settings');
  const nextUser = await createUser({ displayName: 'Mina' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInByEmail(page, api, nextUser.authId);

  await expect(page.getByRole('heading', { name: /Mina/ })).toBeVisible();
  await expect(page.getByText('Jiwoo')).toHaveCount(0);
});
