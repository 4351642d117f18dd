import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../i18n/translate';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { createRequiredContext } from './createRequiredContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONES } from './tones';

const TOAST_KINDS = {
  success: { tone: TONES.good, icon: 'check-circle-outline', durationMs: 4500 },
  info: { tone: TONES.info, icon: 'information-outline', durationMs: 4500 },
  error: { tone: TONES.poor, icon: 'alert-circle-outline', durationMs: 20_000 },
} as const;

interface Toast {
  kind: keyof typeof TOAST_KINDS;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Overrides the kind's duration. */
  durationMs?: number;
}

/** Replaces the toast that is showing. */
type ShowToast = (toast: Toast) => void;

const [ToastProvider, useToast] = createRequiredContext<ShowToast>('Toast');

export { useToast };

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timerId = setTimeout(() => setToast(null), toast.durationMs ?? TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastProvider value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onClose={() => setToast(null)} />}
    </ToastProvider>
  );
}

function ToastView({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { tone, icon } = TOAST_KINDS[toast.kind];
  const { action } = toast;

  return (
    <View style={[styles.layer, { top: insets.top + SPACE.xs, left: insets.left, right: insets.right }]}>
      <View
        testID="toast"
        style={[styles.toast, { backgroundColor: colors[tone.fill], borderColor: colors[tone.content] }]}
      >
        <Icon name={icon} color={tone.content} />
        <AppText variant="bodyStrong" style={styles.message}>
          {toast.message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="compact"
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
        <IconButton label={translate('common.dismiss')} icon="close" variant="plain" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 520,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: SPACE.xs },
});
