import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconAvatar, ListRow, RowGroup, Text, Touchable } from '../../../components/ui';
import { getModelTitle, type Optional } from '../../../domain/priceList';
import { mergeOptionals, parseLiveAmounts } from '../../../domain/quoteForm';
import { useFormat } from '../../../hooks/useFormat';
import { BreakdownPanel } from '../BreakdownPanel';
import { OptionalList } from '../OptionalList';
import { PriceLine } from '../PriceLine';
import { useQuoteForm } from './useQuoteForm';

export function OptionalsStep() {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { values, priceList, changeValues } = useQuoteForm();
  // An optional that is cleared and selected again keeps the price that the quote had for it.
  const [copiedOptionals] = useState(values.optionals);
  const optionals = useMemo(
    () => mergeOptionals(priceList?.optionals ?? [], copiedOptionals),
    [priceList, copiedOptionals],
  );
  const selectedCodes = new Set(values.optionals.map(({ code }) => code));

  function setSelection(changedCode: string, isSelected: boolean) {
    changeValues({
      optionals: optionals.filter(({ code }) =>
        code === changedCode ? isSelected : selectedCodes.has(code),
      ),
    });
  }

  function renderRow({ code, label, priceEur }: Optional) {
    const isSelected = selectedCodes.has(code);
    const price = formatPrice(priceEur);
    return (
      <Touchable
        role="checkbox"
        label={`${label}, ${price}`}
        aria-checked={isSelected}
        onPress={() => setSelection(code, !isSelected)}
      >
        <PriceLine
          label={label}
          code={code}
          price={price}
          leading={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'primary' : 'control'}
              size={26}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <OptionalList
      optionals={optionals}
      renderRow={renderRow}
      header={
        <RowGroup>
          <ListRow
            title={getModelTitle(values)}
            subtitle={t('quotes.forClient', { name: values.contactName })}
            leading={<IconAvatar icon="boat-outline" />}
            trailing={<Text variant="rowTitle">{formatPrice(values.basePriceEur)}</Text>}
          />
        </RowGroup>
      }
      titleAccessory={
        <Text variant="label" color="primary">
          {t('quotes.selectedCount', { count: selectedCodes.size })}
        </Text>
      }
      footer={<BreakdownPanel amounts={parseLiveAmounts(values)} />}
    />
  );
}
