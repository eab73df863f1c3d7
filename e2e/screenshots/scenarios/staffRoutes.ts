import { DELETE, fill, press, pressText, SAVE, TAKE_PHOTO, type RouteTable } from './definitions';

const ADD = press('common:actions.add');
const CHECK_IN = press('staff:board.checkIn');
const OPEN_DOG_MENU = pressText('초코');
const ADD_ANNOUNCEMENT = press('venue:announcements.add');
const ADD_CUSTOMER = press('customers:add');
const ADD_NOTE = press('customers:notes.add');
const ADD_TEACHER = press('staff:team.add');
const EDIT_PRICES = press('venue:prices.editService');
const WRITE_CARE_LOG = press('careLogs:roster.write');
const CHECK_VOUCHER = press('rewards:redeem.check');
// The demo data's peak date is 26 days after CAPTURE_TIME.
const SPECIAL_DATE_URL = '/staff/special-dates/edit?date=2027-04-04';

export const STAFF_ROUTES: RouteTable = {
  '/bookings/[bookingId]/reschedule': {
    scenarios: [
      {
        state: 'content',
        name: 'review',
        url: '/bookings/[confirmedBookingId]/reschedule',
        steps: [pressText('15'), pressText('17'), press('booking:flow.review')],
      },
    ],
  },
  '/staff': {
    scenarios: [
      { state: 'content', name: 'dog menu', steps: [OPEN_DOG_MENU] },
      { state: 'content', name: 'check-in', steps: [CHECK_IN] },
      {
        state: 'content',
        name: 'check-out',
        steps: [OPEN_DOG_MENU, press('staff:actions.checkOut')],
      },
      { state: 'empty', expectedText: 'staff:board.empty.all' },
      { state: 'slow', steps: [press('staff:actions.confirm')] },
      { state: 'slow', name: 'check-in', steps: [CHECK_IN, press('staff:actions.checkIn')] },
      { state: 'confirmation', steps: [press('staff:actions.reject')] },
    ],
  },
  '/staff/announcements': {
    scenarios: [
      { state: 'empty', expectedText: 'venue:announcements.empty' },
      { state: 'invalid', steps: [ADD_ANNOUNCEMENT, SAVE] },
      {
        state: 'slow',
        steps: [ADD_ANNOUNCEMENT, fill('venue:announcements.headline', '봄맞이 소풍'), SAVE],
      },
      { state: 'confirmation', steps: [DELETE] },
    ],
  },
  '/staff/capacity': { scenarios: [{ state: 'slow', steps: [SAVE] }] },
  '/staff/care-logs': {
    scenarios: [
      { state: 'content', name: 'write', steps: [WRITE_CARE_LOG] },
      { state: 'empty', expectedText: 'careLogs:roster.empty' },
      { state: 'slow', steps: [press('careLogs:roster.edit'), SAVE] },
      { state: 'confirmation', steps: [press('careLogs:roster.edit'), DELETE] },
    ],
  },
  '/staff/chats': { scenarios: [{ state: 'empty', expectedText: 'chat:inbox.empty' }] },
  '/staff/chats/[threadId]': {
    scenarios: [{ state: 'denied', steps: [press('chat:addPhoto'), TAKE_PHOTO] }],
  },
  '/staff/customers': {
    scenarios: [
      {
        state: 'empty',
        steps: [fill('customers:search', '9999')],
        expectedText: 'customers:noMatch',
      },
      { state: 'invalid', steps: [ADD_CUSTOMER, press('customers:saveAndAddDog')] },
      {
        state: 'slow',
        steps: [ADD_CUSTOMER, fill('customers:name', '문정희'), press('customers:saveAndAddDog')],
      },
    ],
  },
  '/staff/customers/[customerId]': {
    scenarios: [
      {
        state: 'empty',
        url: '/staff/customers/[doglessCustomerId]',
        expectedText: 'customers:noDogs',
      },
      { state: 'invalid', steps: [ADD_NOTE, SAVE] },
      { state: 'slow', steps: [ADD_NOTE, fill('customers:notes.label', '오후에 전화'), SAVE] },
      { state: 'confirmation', url: '/staff/customers/[phoneCustomerId]', steps: [DELETE] },
    ],
  },
  '/staff/doses': {
    scenarios: [
      { state: 'empty', expectedText: 'care:doses.empty' },
      { state: 'slow', steps: [press('care:doses.give')] },
      { state: 'confirmation', steps: [press('care:doses.undoLabel')] },
    ],
  },
  '/staff/menu': { isStatic: true },
  '/staff/prices': {
    scenarios: [
      { state: 'content', name: 'edit', steps: [EDIT_PRICES] },
      { state: 'invalid', steps: [EDIT_PRICES, fill('venue:prices.baseLabel', ''), SAVE] },
      { state: 'slow', steps: [EDIT_PRICES, SAVE] },
      { state: 'confirmation', steps: [DELETE] },
    ],
  },
  '/staff/redeem-voucher': {
    isStatic: true,
    scenarios: [
      { state: 'invalid', steps: [fill('rewards:redeem.code', 'AB1'), CHECK_VOUCHER] },
      { state: 'slow', steps: [fill('rewards:redeem.code', 'ABC234'), CHECK_VOUCHER] },
    ],
  },
  '/staff/reports': {
    scenarios: [
      { state: 'empty', expectedText: 'community:queue.emptyTitle' },
      { state: 'slow', steps: [press('community:queue.restore')] },
      { state: 'confirmation', steps: [press('community:suspension.confirm')] },
    ],
  },
  '/staff/shop': { scenarios: [{ state: 'empty', expectedText: 'shop:editor.empty' }] },
  '/staff/shop/[itemId]': {
    scenarios: [
      { state: 'invalid', steps: [fill('shop:fields.link', 'shop'), SAVE] },
      { state: 'slow', steps: [SAVE] },
      { state: 'confirmation', steps: [press('shop:editor.delete')] },
    ],
  },
  '/staff/shop/new': {
    isStatic: true,
    scenarios: [
      { state: 'invalid', steps: [SAVE] },
      { state: 'denied', steps: [press('media:picker.addPhoto'), TAKE_PHOTO] },
    ],
  },
  '/staff/special-dates': {
    scenarios: [{ state: 'empty', expectedText: 'venue:specialDates.empty' }],
  },
  '/staff/special-dates/edit': {
    scenarios: [
      { state: 'invalid', steps: [SAVE] },
      { state: 'slow', url: SPECIAL_DATE_URL, steps: [SAVE] },
      { state: 'confirmation', url: SPECIAL_DATE_URL, steps: [DELETE] },
    ],
  },
  '/staff/team': {
    scenarios: [
      { state: 'invalid', steps: [ADD_TEACHER, fill('staff:team.identifier', 'hana'), ADD] },
      {
        state: 'slow',
        steps: [ADD_TEACHER, fill('staff:team.identifier', 'yuna@example.com'), ADD],
      },
      { state: 'confirmation', steps: [pressText('하나'), press('staff:team.change.guardian')] },
    ],
  },
  '/staff/upload': {
    isStatic: true,
    scenarios: [
      { state: 'content', name: 'sent', steps: [press('media:upload.sections.sent')] },
      {
        state: 'empty',
        name: 'sent',
        steps: [press('media:upload.sections.sent')],
        expectedText: 'media:upload.noneSent',
      },
      { state: 'loading', name: 'sent', steps: [press('media:upload.sections.sent')] },
      { state: 'error', name: 'sent', steps: [press('media:upload.sections.sent')] },
      { state: 'denied', steps: [TAKE_PHOTO] },
    ],
  },
  '/staff/venue': {
    scenarios: [
      { state: 'invalid', steps: [fill('venue:address', '살랑로 '.repeat(60)), SAVE] },
      { state: 'slow', steps: [SAVE] },
    ],
  },
  '/staff/visitor-post': {
    scenarios: [
      { state: 'empty', expectedText: 'community:form.noVisitorsTitle' },
      { state: 'invalid', steps: [press('community:form.submit')] },
      { state: 'denied', steps: [press('media:picker.addPhoto'), TAKE_PHOTO] },
    ],
  },
};
