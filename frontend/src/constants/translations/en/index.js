import assistant from './assistant';
import auth from './auth';
import calendar from './calendar';
import common from './common';
import components from './components';
import consumption from './consumption';
import contacts from './contacts';
import dashboard from './dashboard';
import importExport from './importExport';
import inventory from './inventory';
import messages from './messages';
import more from './more';
import myDay from './myDay';
import notifications from './notifications';
import payments from './payments';
import photos from './photos';
import sales from './sales';
import settings from './settings';
import sync from './sync';
import team from './team';
import validation from './validation';

export default {
  assistant,
  auth,
  calendar,
  common,
  components,
  consumption,
  contacts,
  dashboard,
  importExport,
  inventory,
  messages,
  more,
  myDay,
  notifications,
  payments,
  photos,
  sales,
  settings,
  sync,
  team,
  validation,
};
