import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByQuery } from '../../domain/searchText';
import { useRecords, useRecordsById } from '../../hooks/useRecords';
import { PickerField, type PickerFieldProps, type PickerSheetProps } from '../form';
import { Avatar, BottomSheet, PickerList } from '../ui';

function ContactPickerList({ selectedValue, onSelect, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const contacts = useRecords('contacts');
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => filterByQuery(contacts, query, contact => contact.name),
    [contacts, query],
  );
  return (
    <PickerList
      items={results}
      searchPlaceholder={t('common.search')}
      onChangeQuery={setQuery}
      getKey={contact => contact.id}
      getRowProps={contact => ({
        title: contact.name,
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
