import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/form';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { SyncBadge } from '../../../components/sync/SyncBadge';
import {
  Button,
  Icon,
  IconButton,
  Inline,
  LabeledValue,
  Panel,
  Screen,
  ScreenFooter,
  Stack,
  StackHeader,
  Text,
  Touchable,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import {
  getModelTitle,
  MAX_OPTIONAL_COUNT,
  type Optional,
  type PriceList,
} from '../../../domain/priceList';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDeleteAndClose } from '../../../hooks/useDeleteAndClose';
import { useFormat } from '../../../hooks/useFormat';
import { useRecord } from '../../../hooks/useRecords';
import { joinDetails } from '../../../i18n/joinDetails';
import type { ScreenProps } from '../../../navigation/routes';
import { deletePriceList } from '../../../services/priceLists';
import { OptionalList } from '../OptionalList';
import { PriceLine } from '../PriceLine';
import { ExpiryBanner } from './ExpiryBanner';

function PriceListSummary({ priceList }: { priceList: PriceList }) {
  const { t } = useTranslation();
  const { formatShortDate, formatPrice } = useFormat();
  const { validFrom, validUntil } = priceList;
  return (
    <>
      <Inline wrap>
        <Text variant="title" role="heading">
          {getModelTitle(priceList)}
        </Text>
        <SyncBadge collection="priceLists" id={priceList.id} />
      </Inline>
      <ExpiryBanner priceList={priceList} />
      <Panel>
        <Stack accessible>
          <Text variant="caption" color="textSecondary">
            {joinDetails(t('quotes.basePrice'), t('quotes.beforeVat'))}
          </Text>
          <Text variant="title" color="primary">
            {formatPrice(priceList.basePriceEur)}
          </Text>
        </Stack>
        <FieldRow>
          <LabeledValue
            label={t('quotes.validFrom')}
            value={validFrom ? formatShortDate(validFrom) : '–'}
          />
          <LabeledValue
            label={t('quotes.validUntil')}
            value={validUntil ? formatShortDate(validUntil) : '–'}
          />
        </FieldRow>
      </Panel>
    </>
  );
}

export function PriceListDetailScreen({ route, navigation }: ScreenProps<'PriceListDetail'>) {
  const { priceListId } = route.params;
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const session = useSession();
  const deleteAndClose = useDeleteAndClose();
  const isAdmin = useCurrentUser().role === 'admin';
  const priceList = useRecord('priceLists', priceListId);
  if (!priceList) return <MissingRecordScreen collection="priceLists" />;

  const confirmAndDelete = () =>
    deleteAndClose(getModelTitle(priceList), t('quotes.deletePriceListMessage'), () =>
      deletePriceList(session, priceList),
    );

  function renderRow({ code, label, priceEur }: Optional) {
    const line = { code, label, price: formatPrice(priceEur) };
    if (!isAdmin) return <PriceLine {...line} />;
    return (
      <Touchable
        label={`${label}, ${line.price}`}
        onPress={() => navigation.navigate('OptionalEditor', { priceListId, code })}
      >
        <PriceLine
          {...line}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        />
      </Touchable>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('quotes.priceList')}>
        {isAdmin && (
          <>
            <IconButton
              icon="pencil"
              label={t('quotes.editPriceList')}
              onPress={() => navigation.navigate('PriceListEditor', { priceListId })}
            />
            <IconButton
              icon="trash-outline"
              label={t('quotes.deletePriceList')}
              onPress={confirmAndDelete}
            />
          </>
        )}
      </StackHeader>
      <OfflineBanner />
      <OptionalList
        optionals={priceList.optionals}
        renderRow={renderRow}
        header={<PriceListSummary priceList={priceList} />}
        titleAccessory={
          isAdmin &&
          priceList.optionals.length < MAX_OPTIONAL_COUNT && (
            <Button
              variant="link"
              label={t('common.add')}
              onPress={() => navigation.navigate('OptionalEditor', { priceListId })}
            />
          )
        }
      />
      <ScreenFooter>
        <Button
          icon="add"
          label={t('quotes.newQuote')}
          onPress={() => navigation.navigate('QuoteEditor', { priceListId })}
        />
      </ScreenFooter>
    </Screen>
  );
}
