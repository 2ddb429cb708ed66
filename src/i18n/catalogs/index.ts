import { auth } from './auth';
import { berths } from './berths';
import { boats } from './boats';
import { chat } from './chat';
import { common } from './common';
import { contacts } from './contacts';
import { deals } from './deals';
import { imports } from './imports';
import { marketplace } from './marketplace';
import { publishing } from './publishing';
import { quotes } from './quotes';
import { settings } from './settings';
import { shows } from './shows';
import { today } from './today';
import { validation } from './validation';

/** A message's key is its catalog's name, a dot, and its key in that catalog. */
export const catalogs = {
  auth,
  berths,
  boats,
  chat,
  common,
  contacts,
  deals,
  imports,
  marketplace,
  publishing,
  quotes,
  settings,
  shows,
  today,
  validation,
};
