import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/ui';
import type { Contact } from '../../domain/contact';
import { LOCALE_NAMES } from '../../domain/locale';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { ValueGrid } from './ValueGrid';

export function ContactDetailsPanel({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const owner = useRecord('users', contact.ownerUserId);
  const { phones, emails, lang, leadSource, lastContactAt, marketingConsentAt } = contact;
  return (
    <Panel>
      <ValueGrid
        items={[
          { label: t('contacts.label.phones'), value: phones.join('\n') },
          { label: t('contacts.label.emails'), value: emails.join('\n') },
          { label: t('contacts.managedBy'), value: owner?.name },
          { label: t('contacts.language'), value: lang && LOCALE_NAMES[lang] },
          {
            label: t('contacts.lastContact'),
            value: lastContactAt ? formatShortDate(lastContactAt) : null,
          },
          { label: t('contacts.source'), value: leadSource && t(`contacts.source.${leadSource}`) },
          {
            label: t('contacts.marketingConsent'),
            value: marketingConsentAt ? formatShortDate(marketingConsentAt) : null,
          },
        ]}
      />
    </Panel>
  );
}
