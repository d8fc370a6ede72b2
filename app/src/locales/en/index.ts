import account from './account.json';
import applications from './applications.json';
import apply from './apply.json';
import appointments from './appointments.json';
import calculator from './calculator.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import lender from './lender.json';
import loans from './loans.json';
import more from './more.json';
import pay from './pay.json';
import profile from './profile.json';
import reminders from './reminders.json';
import schedule from './schedule.json';
import signIn from './signIn.json';
import terms from './terms.json';
import transactions from './transactions.json';

export const en = {
  account,
  applications,
  apply,
  appointments,
  calculator,
  common,
  errors,
  home,
  lender,
  loans,
  more,
  pay,
  profile,
  reminders,
  schedule,
  signIn,
  terms,
  transactions,
};
