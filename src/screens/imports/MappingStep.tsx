import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, Form, NumberField, SubmitButton, useFormField } from '../../components/form';
import { MemberField } from '../../components/members/MemberPicker';
import { Banner, ScreenFooter } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { boatStatusSchema } from '../../domain/boat';
import { columnMappingSchema, exchangeRateInput } from '../../domain/importContracts';
import {
  hasRequiredFields,
  listImportFields,
  type ColumnMapping,
  type RecordType,
} from '../../domain/importFields';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createImportDraft, type ImportDraft } from '../../services/imports';
import { ColumnList } from './ColumnList';
import { FileFormatPanel } from './FileFormatPanel';

const mappingFormSchema = z.object({
  columnMapping: columnMappingSchema,
  ownerUserId: z.string(),
  boatStatus: boatStatusSchema,
  exchangeRates: z
    .record(z.string(), exchangeRateInput.nullable())
    .transform(rates =>
      Object.fromEntries(
        Object.entries(rates).flatMap(([currency, rate]) =>
          rate === null ? [] : [[currency, rate] as const],
        ),
      ),
    ),
});

interface MappingStepProps {
  fileName: string;
  initialDraft: ImportDraft;
  onContinue: (draft: ImportDraft) => void;
}

export function MappingStep({ fileName, initialDraft, onContinue }: MappingStepProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { role } = useCurrentUser();
  const showToast = useToast();
  const [draft, setDraft] = useState(initialDraft);
  const { request, preview } = draft;
  const { recordType } = request;

  async function confirmMapping(values: z.output<typeof mappingFormSchema>) {
    const nextDraft = await createImportDraft(session, { ...request, ...values });
    if (nextDraft.preview.currencies.every(currency => preview.currencies.includes(currency)))
      return onContinue(nextDraft);
    setDraft(nextDraft);
    showToast(t('imports.newCurrency'), 'info');
  }

  return (
    <Form
      schema={mappingFormSchema}
      initialValues={{
        columnMapping: request.columnMapping,
        ownerUserId: request.ownerUserId ?? session.userId,
        boatStatus: request.boatStatus ?? 'draft',
        exchangeRates: request.exchangeRates ?? {},
      }}
      onSubmit={confirmMapping}
    >
      {/* A new currency remounts the list, which scrolls its rate field into view. */}
      <ColumnList
        key={preview.currencies.join()}
        columns={preview.columns}
        fields={listImportFields(recordType, role)}
      >
        <FileFormatPanel fileName={fileName} draft={draft} onChange={setDraft} />
        {preview.currencies.map(currency => (
          <NumberField
            key={currency}
            name={`exchangeRates.${currency}`}
            magnitude="small"
            unit="€"
            label={t('imports.rate', { currency })}
            hint={t('imports.rateHint', { currency })}
          />
        ))}
        {recordType === 'boats' && (
          <ChoiceField
            name="boatStatus"
            label={t('imports.defaultStatus')}
            options={['draft', 'available']}
            getLabel={status => t(`boats.status.${status}`)}
          />
        )}
        {role === 'admin' && recordType !== 'priceLists' && (
          <MemberField name="ownerUserId" label={t('imports.defaultOwner')} />
        )}
      </ColumnList>
      <MappingFooter recordType={recordType} />
    </Form>
  );
}

function MappingFooter({ recordType }: { recordType: RecordType }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isComplete = hasRequiredFields(
    recordType,
    useFormField<ColumnMapping>('columnMapping').value,
  );
  return (
    <ScreenFooter>
      {!isComplete && <Banner tone="info" message={t(`imports.required.${recordType}`)} />}
      <SubmitButton
        label={t('common.continue')}
        icon="arrow-forward"
        disabled={!isComplete || !isOnline}
      />
    </ScreenFooter>
  );
}
