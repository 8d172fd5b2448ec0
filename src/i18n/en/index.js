import account from './account.json';
import common from './common.json';
import garage from './garage.json';
import me from './me.json';
import notifications from './notifications.json';
import organiser from './organiser.json';
import rideDay from './rideDay.json';
import riders from './riders.json';
import rides from './rides.json';
import signIn from './signIn.json';

export const EN_CATALOGUE = {
  account,
  common,
  garage,
  me,
  notifications,
  organiser,
  rideDay,
  riders,
  rides,
  signIn,
};
