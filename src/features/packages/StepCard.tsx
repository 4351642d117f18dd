import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { NumberDisc } from '../../ui/NumberDisc';

export function StepCard({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <NumberDisc number={index + 1} variant="step" />
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, paddingTop: SPACE.xs },
});
