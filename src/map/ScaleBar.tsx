import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinMeasurement } from '../i18n/measurements';
import { translate } from '../i18n/translate';
import type { SpeedUnit } from '../lib/units/speed';
import { SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { selectScale } from './scale';

export function ScaleBar({ metersPerDp, unit }: { metersPerDp: number; unit: SpeedUnit }): ReactElement {
  const styles = useStyles();
  const scale = selectScale(metersPerDp, unit);
  const unitText =
    scale.unit === 'meters' || scale.unit === 'feet'
      ? translate(`trips.map.${scale.unit}`)
      : translate(`common.distanceUnit.${scale.unit}`);
  const distanceText = joinMeasurement({ value: String(scale.distance), unit: unitText });

  return (
    <View accessible role="img" aria-label={translate('trips.map.scale', { distance: distanceText })}>
      <AppText variant="captionStrong" allowFontScaling={false} style={styles.label}>
        {distanceText}
      </AppText>
      <View style={[styles.bar, { width: scale.width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { marginLeft: SPACE.xs + 2, marginBottom: -SPACE.xs },
  bar: { height: SPACE.sm, borderColor: colors.text, borderWidth: 2, borderTopWidth: 0 },
}));
