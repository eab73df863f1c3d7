import { DELETE, fill, press, pressText, SAVE, TAKE_PHOTO, type RouteTable } from './definitions';

const HOTEL_BOOKING_URL = '/bookings/new?dogId=[dogId]&service=hotel';
const CONFIRMED_BOOKING_URL = '/bookings/[confirmedBookingId]';
const REQUESTED_BOOKING_URL = '/bookings/[requestedBookingId]';
const WEIGHT_URL = '/diary?section=weight';
const REMINDERS_URL = '/diary?section=reminders';
const HEALTH_URL = '/diary?section=health';
const BOARD_POST_URL = '/posts/new?board=community';

const SELECT_DATES = [pressText('15'), pressText('17')];
const OPEN_REVIEW = [...SELECT_DATES, press('booking:flow.review')];
const OPEN_BOARD = press('community:board.title');
const OPEN_ADJUSTMENT = [press('staff:actions.more'), press('staff:actions.adjust')];
const SUBMIT_POST = press('community:form.submit');
const CREATE_VIRTUAL_DOG = press('meadow:editor.create');

export const GUARDIAN_ROUTES: RouteTable = {
  '/': {
    scenarios: [
      { state: 'empty', expectedText: 'media:home.addDog' },
      {
        state: 'empty',
        name: 'new dog',
        account: 'emptyOwner',
        expectedText: 'home:upcoming.book',
      },
      { state: 'slow', steps: [press('rewards:card.stamp')] },
    ],
  },
  '/announcements': { scenarios: [{ state: 'empty', expectedText: 'venue:announcements.none' }] },
  '/bones': { scenarios: [{ state: 'empty', expectedText: 'rewards:bones.empty' }] },
  '/booking': {
    scenarios: [
      { state: 'content', name: 'past', steps: [press('booking:list.scopes.past')] },
      { state: 'empty', account: 'emptyOwner', expectedText: 'booking:list.empty.upcoming' },
    ],
  },
  '/bookings/[bookingId]': {
    scenarios: [
      { state: 'content', name: 'confirmed', url: CONFIRMED_BOOKING_URL },
      { state: 'content', name: 'staff', account: 'admin', url: REQUESTED_BOOKING_URL },
      {
        state: 'content',
        name: 'adjust',
        account: 'admin',
        url: REQUESTED_BOOKING_URL,
        steps: OPEN_ADJUSTMENT,
      },
      {
        state: 'invalid',
        name: 'adjust',
        account: 'admin',
        url: REQUESTED_BOOKING_URL,
        steps: [
          ...OPEN_ADJUSTMENT,
          fill('staff:adjust.amount', 'x'),
          press('staff:actions.confirm'),
        ],
      },
      {
        state: 'confirmation',
        url: CONFIRMED_BOOKING_URL,
        steps: [press('booking:cancel.action')],
      },
      {
        state: 'confirmation',
        name: 'staff',
        account: 'admin',
        url: CONFIRMED_BOOKING_URL,
        steps: [press('staff:actions.more'), press('staff:actions.cancel')],
        expectedText: 'staff:cancel.title',
      },
      {
        state: 'slow',
        url: CONFIRMED_BOOKING_URL,
        steps: [press('booking:cancel.action'), press('booking:cancel.confirm')],
      },
    ],
  },
  '/bookings/new': {
    scenarios: [
      { state: 'content', name: 'step 2', url: HOTEL_BOOKING_URL, steps: SELECT_DATES },
      {
        state: 'content',
        name: 'step 2 playroom',
        url: '/bookings/new?dogId=[dogId]&service=playroom',
        steps: [pressText('15')],
      },
      {
        state: 'content',
        name: 'step 3',
        url: HOTEL_BOOKING_URL,
        steps: OPEN_REVIEW,
        expectedText: 'booking:flow.submit',
      },
      { state: 'empty', expectedText: 'booking:flow.noDogs' },
      {
        state: 'slow',
        url: HOTEL_BOOKING_URL,
        steps: [...OPEN_REVIEW, press('booking:flow.submit')],
      },
    ],
  },
  '/chat': {
    scenarios: [
      { state: 'empty', expectedText: 'chat:emptyTitle' },
      { state: 'denied', steps: [press('chat:addPhoto'), TAKE_PHOTO] },
    ],
  },
  '/community': {
    scenarios: [
      { state: 'content', name: 'board', steps: [OPEN_BOARD] },
      { state: 'empty', expectedText: 'community:friends.empty' },
      { state: 'empty', name: 'board', steps: [OPEN_BOARD], expectedText: 'community:board.empty' },
      { state: 'loading', name: 'board', steps: [OPEN_BOARD] },
    ],
  },
  '/diary': {
    scenarios: [
      { state: 'content', name: 'reminders', url: REMINDERS_URL },
      { state: 'content', name: 'weight', url: WEIGHT_URL },
      { state: 'content', name: 'health', url: HEALTH_URL },
      {
        state: 'content',
        name: 'new reminder',
        url: REMINDERS_URL,
        steps: [press('diary:reminders.add')],
      },
      { state: 'content', name: 'new record', url: HEALTH_URL, steps: [press('diary:health.add')] },
      { state: 'empty', expectedText: 'dogs:list.emptyMessage' },
      {
        state: 'empty',
        name: 'reminders',
        account: 'emptyOwner',
        url: REMINDERS_URL,
        expectedText: 'diary:reminders.empty',
      },
      {
        state: 'empty',
        name: 'health',
        account: 'emptyOwner',
        url: HEALTH_URL,
        expectedText: 'diary:health.empty',
      },
      { state: 'invalid', name: 'D-day', steps: [press('diary:ddays.add'), SAVE] },
      {
        state: 'invalid',
        name: 'weight',
        url: WEIGHT_URL,
        steps: [press('diary:weight.add'), fill('diary:sections.weight', '0'), SAVE],
      },
      { state: 'denied', url: REMINDERS_URL },
      {
        state: 'confirmation',
        url: REMINDERS_URL,
        steps: [press('diary:reminders.everyDay'), DELETE],
      },
    ],
  },
  '/dogs': { scenarios: [{ state: 'empty', expectedText: 'dogs:list.emptyMessage' }] },
  '/dogs/[dogId]': {},
  '/dogs/[dogId]/care-sheet': {
    scenarios: [
      { state: 'empty', account: 'emptyOwner', expectedText: 'care:sheet.allergies' },
      { state: 'invalid', steps: [fill('care:sheet.contactPhone', '12'), SAVE] },
      { state: 'slow', steps: [fill('care:sheet.allergies', '닭고기'), SAVE] },
    ],
  },
  '/dogs/[dogId]/edit': {
    scenarios: [
      { state: 'invalid', steps: [fill('dogs:form.weight', '0'), SAVE] },
      { state: 'slow', steps: [SAVE] },
      { state: 'confirmation', steps: [press('dogs:deletion.action')] },
    ],
  },
  '/dogs/[dogId]/family': {
    scenarios: [
      { state: 'empty', account: 'emptyOwner', expectedText: 'family:invite.action' },
      { state: 'slow', steps: [press('family:remove.action'), press('family:remove.action')] },
      { state: 'confirmation', steps: [press('family:remove.action')] },
    ],
  },
  '/dogs/[dogId]/gallery': {
    scenarios: [{ state: 'empty', account: 'emptyOwner', expectedText: 'media:gallery.empty' }],
  },
  '/dogs/new': {
    isStatic: true,
    scenarios: [
      { state: 'content', name: 'breeds', steps: [press('dogs:form.breed')] },
      { state: 'invalid', steps: [SAVE] },
      { state: 'denied', steps: [press('dogs:form.addPhoto'), TAKE_PHOTO] },
    ],
  },
  '/join': {
    isStatic: true,
    scenarios: [
      { state: 'invalid', steps: [fill('family:invite.code', 'AB1'), press('family:join.action')] },
      { state: 'slow', steps: [fill('family:invite.code', 'ABC234'), press('family:join.action')] },
    ],
  },
  '/meadow': {
    scenarios: [
      { state: 'content', name: 'decorate', steps: [press('meadow:decorate.title')] },
      {
        state: 'content',
        name: 'shop',
        steps: [press('meadow:decorate.title'), press('meadow:shop.title')],
      },
      { state: 'empty', expectedText: 'meadow:choice.title' },
      {
        state: 'invalid',
        account: 'emptyGuardian',
        url: '/meadow?virtual=1',
        steps: [CREATE_VIRTUAL_DOG],
      },
    ],
  },
  '/media/[mediaId]': {
    scenarios: [
      { state: 'denied', steps: [press('media:viewer.save')] },
      { state: 'confirmation', account: 'admin', steps: [DELETE] },
    ],
  },
  '/posts/[postId]': {
    scenarios: [
      {
        state: 'empty',
        account: 'guardian',
        url: '/posts/[uncommentedPostId]',
        expectedText: 'community:comments.empty',
      },
      {
        state: 'invalid',
        name: 'report',
        url: '/posts/[uncommentedPostId]',
        steps: [
          press('community:menu.label'),
          press('community:report.action'),
          press('community:report.submit'),
        ],
      },
      {
        state: 'slow',
        steps: [fill('community:comments.write', '고마워요!'), press('community:comments.send')],
      },
      { state: 'confirmation', steps: [press('community:menu.label'), DELETE] },
      {
        state: 'confirmation',
        name: 'block',
        url: '/posts/[uncommentedPostId]',
        steps: [press('community:menu.label'), press('community:block.action')],
      },
    ],
  },
  '/posts/[postId]/edit': {
    scenarios: [
      { state: 'invalid', steps: [fill('community:form.community.label', ''), SAVE] },
      { state: 'slow', steps: [SAVE] },
    ],
  },
  '/posts/new': {
    isStatic: true,
    scenarios: [
      { state: 'content', name: 'friends', url: '/posts/new?board=friends' },
      { state: 'loading', name: 'friends', url: '/posts/new?board=friends' },
      { state: 'error', name: 'friends', url: '/posts/new?board=friends' },
      { state: 'empty', url: '/posts/new?board=friends', expectedText: 'community:form.noDogs' },
      { state: 'invalid', url: '/posts/new?board=friends', steps: [SUBMIT_POST] },
      {
        state: 'slow',
        url: BOARD_POST_URL,
        steps: [fill('community:form.community.label', '산책 친구 구해요'), SUBMIT_POST],
      },
      { state: 'denied', steps: [press('media:picker.addPhoto'), TAKE_PHOTO] },
    ],
  },
  '/shop': { scenarios: [{ state: 'empty', expectedText: 'shop:empty' }] },
  '/venue': { scenarios: [{ state: 'empty', expectedText: 'venue:hours' }] },
  '/vouchers': { scenarios: [{ state: 'empty', expectedText: 'rewards:vouchers.emptyTitle' }] },
};
