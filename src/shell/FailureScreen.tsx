import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../ui/Button';
import { StatusPanel } from '../ui/StatusPanel';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function FailureScreen({ title, message, actionLabel, onAction }: FailureScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusPanel illustration="lifebuoy" tone="poor" title={title} message={message}>
        <Button label={actionLabel} variant="primary" icon="refresh" onPress={onAction} />
      </StatusPanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
