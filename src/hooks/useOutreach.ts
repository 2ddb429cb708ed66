import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useToast } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import type { Contact } from '../domain/contact';
import { createPhoneUrl } from '../domain/phoneNumbers';
import { logActivity } from '../services/activities';
import { logError } from '../services/errors';
import { useWorkgroupCountry } from './useWorkgroupCountry';

export type OutreachType = 'call' | 'email';

/** Resolves to the logged activity's id, or to null when the phone could not open `address`. */
type StartOutreach = (
  contact: Contact,
  type: OutreachType,
  address: string,
) => Promise<string | null>;

/** Encoding prevents an address from adding headers such as `?bcc=`. */
function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Returns a function that opens the dialler or the mail app, and logs that on the contact. */
export function useOutreach(): StartOutreach {
  const { t } = useTranslation();
  const session = useSession();
  const { systemLinks } = useAdapters();
  const showToast = useToast();
  const country = useWorkgroupCountry();

  return async (contact, type, address) => {
    try {
      await systemLinks.openUrl(
        type === 'call' ? createPhoneUrl(address, country) : createEmailUrl(address),
      );
    } catch (error) {
      logError(`Opening the ${type} URL`, error);
      showToast(t(`contacts.openFailed.${type}`), 'error');
      return null;
    }
    return logActivity(session, contact, type);
  };
}
