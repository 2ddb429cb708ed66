import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useRecordsById } from '../../hooks/useRecords';
import { PickerField, type PickerFieldProps, type PickerSheetProps } from '../form';
import { Avatar, BottomSheet, PickerList } from '../ui';
import { NoContactsState } from './NoContactsState';
import { useContactSubtitle } from './useContactSubtitle';

function ContactPickerList({ selectedValue, onSelect, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const getSubtitle = useContactSubtitle();
  const [query, setQuery] = useState('');
  const { contacts, getExcerpts } = useContactSearch(query);
  if (query === '' && contacts.length === 0) return <NoContactsState />;
  return (
    <PickerList
      items={contacts}
      searchPlaceholder={t('contacts.searchPlaceholder')}
      onChangeQuery={setQuery}
      getKey={contact => contact.id}
      getRowProps={contact => ({
        title: contact.name,
        subtitle: getSubtitle(contact, getExcerpts(contact)),
        leading: <Avatar name={contact.name} />,
        isSelected: contact.id === selectedValue,
        onPress: () => {
          onClose();
          return onSelect(contact.id);
        },
      })}
    />
  );
}

export function ContactPickerSheet(props: PickerSheetProps) {
  return (
    <BottomSheet {...props} isTall>
      <ContactPickerList {...props} />
    </BottomSheet>
  );
}

export function ContactField(props: PickerFieldProps) {
  const contactsById = useRecordsById('contacts');
  return (
    <PickerField
      {...props}
      icon="person-outline"
      getText={id => contactsById.get(id)?.name}
      renderSheet={sheetProps => <ContactPickerSheet {...sheetProps} />}
    />
  );
}
