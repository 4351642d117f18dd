import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { translate } from '../i18n/translate';
import { AppText } from './AppText';
import { Button } from './Button';
import { createRequiredContext } from './createRequiredContext';
import { Sheet } from './Sheet';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves after the sheet has closed, so the caller may navigate. */
type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

interface QueuedRequest extends ConfirmationRequest {
  id: number;
  resolve: (isConfirmed: boolean) => void;
}

const [ConfirmationProvider, useConfirm] = createRequiredContext<RequestConfirmation>('Confirmation');

export { useConfirm };

function ConfirmationSheet({
  request,
  onClosed,
}: {
  request: QueuedRequest;
  onClosed: () => void;
}): ReactElement {
  const [answer, setAnswer] = useState<boolean | null>(null);
  const cancelRequest = useCallback(() => setAnswer((previous) => previous ?? false), []);
  return (
    <Sheet
      isOpen={answer === null}
      title={request.title}
      onClose={cancelRequest}
      onClosed={() => {
        onClosed();
        request.resolve(answer === true);
      }}
    >
      <AppText color="mutedText">{request.message}</AppText>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        onPress={() => setAnswer((previous) => previous ?? true)}
        testID="confirmation.confirm"
      />
      <Button
        label={request.cancelLabel ?? translate('common.cancel')}
        onPress={cancelRequest}
        testID="confirmation.cancel"
      />
    </Sheet>
  );
}

/** Hosts every sheet, and shows confirmation requests one at a time, in order. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<QueuedRequest[]>([]);
  const nextIdRef = useRef(0);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) =>
      new Promise((resolve) => {
        const id = nextIdRef.current++;
        setQueue((requests) => [...requests, { ...request, id, resolve }]);
      }),
    [],
  );
  const [request] = queue;

  return (
    <ConfirmationProvider value={requestConfirmation}>
      <BottomSheetModalProvider>
        {children}
        {request && (
          <ConfirmationSheet
            key={request.id}
            request={request}
            onClosed={() => setQueue((requests) => requests.filter(({ id }) => id !== request.id))}
          />
        )}
      </BottomSheetModalProvider>
    </ConfirmationProvider>
  );
}
