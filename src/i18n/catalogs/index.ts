import { auth } from './auth';
import { boats } from './boats';
import { chat } from './chat';
import { common } from './common';
import { contacts } from './contacts';
import { deals } from './deals';
import { settings } from './settings';
import { today } from './today';
import { validation } from './validation';

/** A message's key is its catalog's name, a dot, and its key in that catalog. */
export const catalogs = { auth, boats, chat, common, contacts, deals, settings, today, validation };
