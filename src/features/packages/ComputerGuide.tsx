import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

const STEPS = ['connect', 'open', 'copy'] as const;
const NUMBER_DISC_SIZE = 28;

export function ComputerGuide(): ReactElement {
  const { platform } = useRuntime().services.system;
  const styles = useStyles();
  return (
    <Card>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.numberDisc}>
            <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{translate(`packages.computer.${platform}.${step}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: SPACE.md },
  numberDisc: {
    width: NUMBER_DISC_SIZE,
    height: NUMBER_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  text: { flex: 1, paddingTop: 2 },
}));
