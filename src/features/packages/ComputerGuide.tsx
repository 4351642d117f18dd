import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { NumberDisc } from '../../ui/NumberDisc';

const STEPS = ['connect', 'open', 'copy'] as const;

export function ComputerGuide(): ReactElement {
  const { platform } = useRuntime().services.system;
  return (
    <Card>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <NumberDisc number={index + 1} variant="step" />
          <AppText style={styles.text}>{translate(`packages.computer.${platform}.${step}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, paddingTop: SPACE.xs },
});
