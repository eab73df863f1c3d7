import auth from './auth.json';
import booking from './booking.json';
import care from './care.json';
import careLogs from './careLogs.json';
import chat from './chat.json';
import common from './common.json';
import community from './community.json';
import customers from './customers.json';
import diary from './diary.json';
import dogs from './dogs.json';
import family from './family.json';
import home from './home.json';
import legal from './legal.json';
import meadow from './meadow.json';
import media from './media.json';
import notifications from './notifications.json';
import rewards from './rewards.json';
import settings from './settings.json';
import shop from './shop.json';
import staff from './staff.json';
import ui from './ui.json';
import venue from './venue.json';

export const en = {
  auth,
  booking,
  care,
  careLogs,
  chat,
  common,
  community,
  customers,
  diary,
  dogs,
  family,
  home,
  legal,
  meadow,
  media,
  notifications,
  rewards,
  settings,
  shop,
  staff,
  ui,
  venue,
};
