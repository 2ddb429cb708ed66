import { StyleSheet, View } from 'react-native';
import {
  Calendar,
  de,
  enGB,
  es,
  fr,
  it,
  nl,
  registerTranslation,
  ru,
} from 'react-native-paper-dates';
import { toCalendarDate, toLocalDate } from '../../domain/calendarDate';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { BottomSheet } from '../ui';
import { PickerField, type PickerFieldProps, type PickerSheetProps } from './PickerField';

Object.entries({ en: enGB, it, fr, de, es, ru, nl }).forEach(([locale, translation]) =>
  registerTranslation(locale, translation),
);

function DatePickerSheet({ selectedValue, onSelect, ...sheetProps }: PickerSheetProps) {
  const { locale } = useFormat();

  function selectDate({ date }: { date: Date | undefined }) {
    if (date) onSelect(toCalendarDate(date));
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={locale}
          startWeekOnMonday
          date={selectedValue ? toLocalDate(selectedValue) : undefined}
          onChange={selectDate}
        />
      </View>
    </BottomSheet>
  );
}

/** Holds a calendar date (`YYYY-MM-DD`) or null. */
export function DateField(props: PickerFieldProps) {
  return (
    <PickerField
      {...props}
      icon="calendar-outline"
      getText={useFormat().formatDate}
      renderSheet={sheetProps => <DatePickerSheet {...sheetProps} />}
    />
  );
}

const styles = StyleSheet.create({ calendar: { height: 420, marginHorizontal: spacing.sm } });
