import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { applyCodeEdit, normalizeCodeInput, SHARE_CODE_LENGTH } from '../../lib/share/shareCode';
import type { Reception } from '../../store/sharing/shareReceiver';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';
import { useIsOnline } from './useIsOnline';

export interface ReceiveTripModel {
  code: string;
  reception: Reception;
  isOnline: boolean;
  /** Looks the code up as soon as it is complete. */
  changeCode(text: string): void;
  pasteCode(): void;
  findTrip(): void;
  /** Opens the trip once it is saved. */
  saveTrip(): void;
  cancelSave(): void;
}

export function useReceiveTrip(): ReceiveTripModel {
  const { services, sharing } = useRuntime();
  const { receiver } = sharing;
  const navigation = useNavigation();
  const showToast = useToast();
  const showPasteFailure = useFailureToast('sharing.receive.nothingToPaste');
  const isOnline = useIsOnline();
  const reception = useStore(receiver.state);
  const [code, setCode] = useState('');

  // Leaving the screen cancels a download.
  useEffect(() => () => void receiver.reset(), [receiver]);

  function lookUpCode(completeCode: string): void {
    Keyboard.dismiss();
    void receiver.findTrip(completeCode);
  }

  function updateCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SHARE_CODE_LENGTH) lookUpCode(nextCode);
    else void receiver.reset();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = normalizeCodeInput(await services.readClipboardText());
    if (pastedCode !== '') updateCode(pastedCode);
    else showToast({ kind: 'info', message: translate('sharing.receive.nothingToPaste') });
  }

  async function saveTrip(): Promise<void> {
    const savedTrip = await receiver.saveTrip();
    if (!savedTrip) return;
    const { id: tripId, missingMediaCount: count } = savedTrip;
    showToast(
      count > 0
        ? { kind: 'info', message: translate('packages.import.missingMedia', { count }) }
        : { kind: 'success', message: translate('sharing.receive.saved') },
    );
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('TripDetail', { tripId }));
  }

  return {
    code,
    reception,
    isOnline,
    changeCode: (text) => updateCode(applyCodeEdit(code, text)),
    pasteCode: () => void pasteCode().catch(showPasteFailure),
    findTrip() {
      if (code.length === SHARE_CODE_LENGTH) lookUpCode(code);
    },
    saveTrip: () => void saveTrip(),
    cancelSave: receiver.cancelSave,
  };
}
