import { fill, press, SAVE, type RouteTable } from './definitions';

const SEND_CODE = press('auth:signIn.sendCode');
const SUBMIT_CONSENTS = press('auth:consents.submit');
const CONTINUE = press('common:actions.continue');

export const ACCOUNT_ROUTES: RouteTable = {
  '/+not-found': { isStatic: true },
  '/code': {
    isStatic: true,
    scenarios: [
      { state: 'invalid', steps: [fill('auth:code.label', '123'), press('auth:code.submit')] },
      { state: 'slow', steps: [fill('auth:code.label', '123456')] },
    ],
  },
  '/legal/privacy': { isStatic: true },
  '/legal/terms': { isStatic: true },
  '/notifications': {
    isServerTranslated: true,
    scenarios: [{ state: 'empty', expectedText: 'notifications:emptyTitle' }, { state: 'denied' }],
  },
  '/onboarding': {
    isStatic: true,
    scenarios: [
      { state: 'content', name: 'name', account: 'unnamed', expectedText: 'auth:name.title' },
      { state: 'invalid', steps: [SUBMIT_CONSENTS] },
      { state: 'invalid', name: 'name', account: 'unnamed', steps: [CONTINUE] },
      {
        state: 'slow',
        name: 'name',
        account: 'unnamed',
        steps: [fill('auth:name.label', '지우'), CONTINUE],
      },
    ],
  },
  '/settings': {
    isStatic: true,
    scenarios: [
      { state: 'content', name: 'language', steps: [press('settings:language')] },
      { state: 'denied' },
      { state: 'confirmation', steps: [press('settings:signOut.action')] },
    ],
  },
  '/settings/blocked-users': {
    scenarios: [
      {
        state: 'content',
        name: 'blocked',
        account: 'emptyOwner',
        expectedText: 'community:block.undo',
      },
      { state: 'empty', expectedText: 'community:block.emptyTitle' },
    ],
  },
  '/settings/delete-account': {
    isStatic: true,
    scenarios: [
      { state: 'confirmation', steps: [press('settings:deletion.action')] },
      {
        state: 'slow',
        steps: [press('settings:deletion.action'), press('settings:deletion.confirm')],
      },
    ],
  },
  '/settings/notifications': { scenarios: [{ state: 'denied' }] },
  '/settings/profile': {
    isStatic: true,
    scenarios: [
      {
        state: 'invalid',
        steps: [fill('auth:name.label', ''), fill('settings:profile.contactPhone', '12'), SAVE],
      },
      { state: 'slow', steps: [fill('auth:name.label', '김지우'), SAVE] },
      {
        state: 'confirmation',
        steps: [fill('auth:name.label', '김지우'), press('common:actions.back')],
      },
    ],
  },
  '/sign-in': {
    isStatic: true,
    scenarios: [
      { state: 'invalid', steps: [fill('auth:signIn.phoneLabel', '010-12'), SEND_CODE] },
      { state: 'slow', steps: [fill('auth:signIn.phoneLabel', '010-1234-5678'), SEND_CODE] },
    ],
  },
  '/welcome': { isStatic: true },
};
