import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useSetting } from '../../hooks/useSetting';
import { describeSpeed, joinMeasurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { getRampSpeedMps } from '../../map/routeFeatures';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { AppText } from '../../ui/AppText';

const RAMP_WIDTH = 64;
const RAMP_HEIGHT = 8;

export function SpeedLegend({ maxSpeedMps }: { maxSpeedMps: number }): ReactElement {
  const styles = useStyles();
  const { speedRamp } = useTheme();
  const gradientId = useId();
  const speed = joinMeasurement(describeSpeed(getRampSpeedMps(maxSpeedMps), useSetting('units')));

  return (
    <View accessible role="img" aria-label={translate('trips.map.legend', { speed })} style={styles.legend}>
      <AppText variant="captionStrong" allowFontScaling={false}>
        0
      </AppText>
      <Svg width={RAMP_WIDTH} height={RAMP_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {speedRamp.map((color, index) => (
              <Stop key={color} offset={index / (speedRamp.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={RAMP_WIDTH} height={RAMP_HEIGHT} rx={RAMP_HEIGHT / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <AppText variant="captionStrong" allowFontScaling={false}>
        {speed}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.thumbnail,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
