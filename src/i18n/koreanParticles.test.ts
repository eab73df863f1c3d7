import { i18n } from './index';

test.each([
  ['보리', '보리는 유치원에 있어요'],
  ['호박', '호박은 유치원에 있어요'],
  ['Mochi', 'Mochi는 유치원에 있어요'],
  ['Kong', 'Kong은 유치원에 있어요'],
  ['マロン', 'マロン은 유치원에 있어요'],
])('the topic particle agrees with the name %s', (name, expectedText) => {
  expect(i18n.t('media:home.inCare.daycare', { lng: 'ko', name })).toBe(expectedText);
});
