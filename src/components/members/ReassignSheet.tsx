import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { RecordLocator } from '../../domain/members';
import { reassignRecord } from '../../services/members';
import { MemberPickerSheet } from './MemberPicker';

interface ReassignSheetProps {
  record: RecordLocator;
  ownerUserId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Lets an admin give one record to another member. */
export function ReassignSheet({ record, ownerUserId, ...sheetProps }: ReassignSheetProps) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();

  async function reassignTo(userId: string) {
    if (userId === ownerUserId) return;
    await reassignRecord(session, record, userId);
    showToast(t('settings.reassignedCount', { count: 1 }));
  }

  return (
    <MemberPickerSheet
      {...sheetProps}
      title={t('settings.reassign')}
      selectedValue={ownerUserId}
      onSelect={reassignTo}
    />
  );
}
