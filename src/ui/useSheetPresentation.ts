import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';

/** `dismissedByUser` is a drag or a tap on the backdrop; `dismissed` follows `closing`. */
type Phase = 'closed' | 'opening' | 'open' | 'closing' | 'dismissed' | 'dismissedByUser';

const PHASE_AFTER_DISMISSAL: Partial<Record<Phase, Phase>> = {
  opening: 'dismissedByUser',
  open: 'dismissedByUser',
  closing: 'dismissed',
};

interface PresentationProps {
  ref: RefObject<BottomSheetModal | null>;
  onChange: (snapIndex: number) => void;
  onDismiss: () => void;
}

/**
 * Drives a BottomSheetModal from `isOpen`, one animation at a time.
 * The modal never opens again after a `dismiss` that comes before it has mounted.
 */
export function useSheetPresentation(
  isOpen: boolean,
  onClose: () => void,
  onClosed?: () => void,
): PresentationProps {
  const modalRef = useRef<BottomSheetModal>(null);
  const [phase, setPhase] = useState<Phase>('closed');

  const reportDismissal = useEffectEvent((isByUser: boolean) => {
    if (isByUser && isOpen) onClose();
    if (isByUser || !isOpen) onClosed?.();
  });

  useEffect(() => {
    if (phase === 'closed' && isOpen) {
      setPhase('opening');
      modalRef.current?.present();
    } else if (phase === 'open' && !isOpen) {
      setPhase('closing');
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    } else if (phase === 'dismissed' || phase === 'dismissedByUser') {
      setPhase('closed');
      reportDismissal(phase === 'dismissedByUser');
    }
  }, [isOpen, phase]);

  return {
    ref: modalRef,
    onChange: (snapIndex) =>
      setPhase((current) => (current === 'opening' && snapIndex >= 0 ? 'open' : current)),
    onDismiss: () => setPhase((current) => PHASE_AFTER_DISMISSAL[current] ?? current),
  };
}
