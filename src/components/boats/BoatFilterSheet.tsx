import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { boatTypeSchema } from '../../domain/boat';
import {
  boatFilterSchema,
  boatSortOrderSchema,
  DEFAULT_BOAT_FILTER,
  type BoatFilter,
} from '../../domain/boatFilter';
import { spacing } from '../../theme/tokens';
import {
  ChoiceField,
  FieldRow,
  Form,
  LengthField,
  MultiChoiceField,
  PriceField,
  SubmitButton,
} from '../form';
import { BottomSheet, Button, ScreenToolbar } from '../ui';

interface BoatFilterSheetProps {
  isOpen: boolean;
  /** False for a paged list, whose order the server decides. */
  isSortable?: boolean;
  filter: BoatFilter;
  onChange: (filter: BoatFilter) => void;
  onClose: () => void;
}

export function BoatFilterSheet({
  isOpen,
  isSortable = true,
  filter,
  onChange,
  onClose,
}: BoatFilterSheetProps) {
  const { t } = useTranslation();

  function applyFilter(nextFilter: BoatFilter) {
    onChange(nextFilter);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(isSortable ? 'boats.filterAndSort' : 'marketplace.filter')}
      onClose={onClose}
    >
      <Form schema={boatFilterSchema} initialValues={filter} onSubmit={applyFilter}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
          <MultiChoiceField
            name="types"
            label={t('boats.field.type')}
            options={boatTypeSchema.options}
            getLabel={type => t(`boats.type.${type}`)}
          />
          <FieldRow>
            <LengthField name="lengthMinM" label={t('contacts.lengthMin')} />
            <LengthField name="lengthMaxM" label={t('contacts.lengthMax')} />
          </FieldRow>
          <FieldRow>
            <PriceField name="priceMinEur" label={t('boats.priceFrom')} />
            <PriceField name="priceMaxEur" label={t('boats.priceTo')} />
          </FieldRow>
          {isSortable && (
            <ChoiceField
              name="sortOrder"
              label={t('boats.sortBy')}
              options={boatSortOrderSchema.options}
              getLabel={sortOrder => t(`boats.sortOrder.${sortOrder}`)}
            />
          )}
        </ScrollView>
        <ScreenToolbar>
          <FieldRow>
            <Button
              variant="neutral"
              label={t('boats.resetFilter')}
              onPress={() => applyFilter(DEFAULT_BOAT_FILTER)}
            />
            <SubmitButton label={t('boats.applyFilter')} />
          </FieldRow>
        </ScreenToolbar>
      </Form>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
