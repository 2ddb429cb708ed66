import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPickerSheet } from '../../components/members/MemberPicker';
import { QUOTE_STATUS_STYLES } from '../../components/quotes/QuoteStatusBadge';
import { ActionSheet, IconButton } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { getModelTitle } from '../../domain/priceList';
import { MANUAL_STATUS_CHANGES, type Quote } from '../../domain/quote';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { deleteQuote, updateQuoteState } from '../../services/quotes';

export function QuoteMenu({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const deleteAndClose = useDeleteAndClose();
  const [openSheet, setOpenSheet] = useState<'actions' | 'owner' | null>(null);
  const isOwner = quote.ownerUserId === session.userId;
  const statusActions = MANUAL_STATUS_CHANGES[quote.status].map(status => ({
    ...QUOTE_STATUS_STYLES[status],
    title: t(`quotes.markAs.${status}`),
    onPress: () => updateQuoteState(session, quote, { status }),
  }));

  const confirmAndDelete = () =>
    deleteAndClose(getModelTitle(quote), t('quotes.deleteQuoteMessage'), () =>
      deleteQuote(session, quote),
    );

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        title={getModelTitle(quote)}
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        actions={[
          ...(isOwner ? statusActions : []),
          {
            icon: 'copy-outline',
            title: t('quotes.duplicate'),
            onPress: () => navigation.navigate('QuoteEditor', { sourceQuoteId: quote.id }),
          },
          isOwner && {
            icon: 'people-outline',
            title: t('quotes.handOver'),
            onPress: () => setOpenSheet('owner'),
          },
          isOwner && {
            icon: 'trash-outline',
            title: t('common.delete'),
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
      <MemberPickerSheet
        title={t('quotes.handOver')}
        isOpen={openSheet === 'owner'}
        selectedValue={quote.ownerUserId}
        onSelect={ownerUserId => updateQuoteState(session, quote, { ownerUserId })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
