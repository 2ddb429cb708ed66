import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { Button, Dialog } from '../ui';

/** Names each edit that the server refused. It returns after a restart until it is acknowledged. */
export function RejectedEditDialog() {
  const { t } = useTranslation();
  const { queue } = useSession().sync;
  const { runAction } = useAction();
  const mutation = useObservable(queue.mutations).find(({ status }) => status === 'rejected');
  if (!mutation) return null;

  const acknowledgeRejection = () => runAction(() => queue.remove(mutation.id));
  const message =
    mutation.writes.length === 0
      ? t('common.unreadableEditMessage')
      : t('common.rejectedMessage', { title: mutation.title });
  return (
    <Dialog title={t('common.rejectedTitle')} message={message} onDismiss={acknowledgeRejection}>
      <Button label={t('common.close')} onPress={acknowledgeRejection} />
    </Dialog>
  );
}
