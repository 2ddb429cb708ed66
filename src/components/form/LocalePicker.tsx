import { LOCALE_NAMES, LOCALES, type Locale } from '../../domain/locale';
import { ActionSheet } from '../ui';
import { PickerField, type PickerFieldProps, type PickerSheetProps } from './PickerField';

export function LocalePickerSheet({
  selectedValue,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Locale>) {
  return (
    <ActionSheet
      {...sheetProps}
      actions={LOCALES.map(locale => ({
        title: LOCALE_NAMES[locale],
        isSelected: locale === selectedValue,
        onPress: () => onSelect(locale),
      }))}
    />
  );
}

export function LocaleField(props: PickerFieldProps) {
  return (
    <PickerField<Locale>
      {...props}
      icon="language-outline"
      getText={locale => LOCALE_NAMES[locale]}
      renderSheet={sheetProps => <LocalePickerSheet {...sheetProps} />}
    />
  );
}
