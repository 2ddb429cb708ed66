import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByQuery } from '../../domain/searchText';
import { useFormat } from '../../hooks/useFormat';
import { getCountryName, listCountries } from '../../i18n/countries';
import { BottomSheet, PickerList } from '../ui';
import { PickerField, type PickerFieldProps, type PickerSheetProps } from './PickerField';

function CountryList({ selectedValue, onSelect, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(locale), [locale]);
  return (
    <PickerList
      items={filterByQuery(countries, query, country => country.name)}
      searchPlaceholder={t('common.search')}
      onChangeQuery={setQuery}
      getKey={country => country.code}
      getRowProps={({ code, name }) => ({
        title: name,
        isSelected: code === selectedValue,
        onPress: () => {
          onClose();
          return onSelect(code);
        },
      })}
    />
  );
}

/** Holds an ISO 3166-1 alpha-2 code. With `isOptional`, clearing it sets null. */
export function CountryField(props: PickerFieldProps) {
  const { locale } = useFormat();
  return (
    <PickerField
      {...props}
      icon="flag-outline"
      getText={code => getCountryName(code, locale)}
      renderSheet={sheetProps => (
        <BottomSheet {...sheetProps} isTall>
          <CountryList {...sheetProps} />
        </BottomSheet>
      )}
    />
  );
}
