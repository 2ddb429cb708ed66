import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPickerSheet } from '../../components/members/MemberPicker';
import { QUOTE_STATUS_STYLES } from '../../components/quotes/QuoteStatusBadge';
import { ActionSheet, IconButton } from '../../components/ui';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { getModelTitle } from '../../domain/priceList';
import { MANUAL_STATUS_CHANGES, type Quote } from '../../domain/quote';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { deleteQuote, updateQuoteState } from '../../services/quotes';

export function QuoteMenu({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const deleteAndClose = useDeleteAndClose();
  const members = useActiveMembers();
  const requestConfirmation = useConfirmation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'owner' | null>(null);
  const isOwner = quote.ownerUserId === session.userId;
  const statusActions = MANUAL_STATUS_CHANGES[quote.status].map(status => ({
    ...QUOTE_STATUS_STYLES[status],
    title: t(`quotes.markAs.${status}`),
    onPress: () => updateQuoteState(session, quote, { status }),
  }));

  async function handOverQuote(ownerUserId: string) {
    const name = members.find(member => member.id === ownerUserId)?.name;
    const isConfirmed = await requestConfirmation({
      title: t('contacts.handOver'),
      message: t('quotes.handOverMessage', { name }),
      confirmLabel: t('contacts.handOverConfirm'),
    });
    if (isConfirmed) await updateQuoteState(session, quote, { ownerUserId });
  }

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
          isOwner &&
            members.length > 1 && {
              icon: 'swap-horizontal',
              title: t('contacts.handOver'),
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
        title={t('contacts.handOver')}
        isOpen={openSheet === 'owner'}
        excludedUserId={session.userId}
        onSelect={handOverQuote}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
