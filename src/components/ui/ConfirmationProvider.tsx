import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { ConfirmationContext, type Confirmation } from '../../context/FeedbackContext';
import { Button } from './Button';
import { Dialog } from './Dialog';

type ConfirmationRequest = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Hosts sheets and dialogs, and provides `useConfirmation` to screens and sheets alike. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>(resolve => setRequest({ ...confirmation, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <Portal.Host>
        {children}
        {request && (
          <Dialog
            title={request.title}
            message={request.message}
            onDismiss={() => resolveRequest(false)}
          >
            <Button
              variant={request.isDestructive ? 'destructive' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolveRequest(true)}
            />
            <Button
              variant="neutral"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={() => resolveRequest(false)}
            />
          </Dialog>
        )}
      </Portal.Host>
    </ConfirmationContext>
  );
}
