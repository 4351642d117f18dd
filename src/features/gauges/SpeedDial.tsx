import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { selectFullScale } from '../../lib/gauges/dialScale';
import { formatSpeedValue } from '../../lib/units/formatValues';
import { convertSpeedFromMps, type SpeedUnit } from '../../lib/units/speed';
import { AppText } from '../../ui/AppText';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { DIAL_SIZE, DialFace } from './DialFace';
import { useHasHadFix, useLiveReading } from './useGps';

/** In the units of the dial's drawing. */
const VALUE_TEXT = { top: 96, fontSize: 96 };
/** For five characters, such as "104.2". */
const LONG_VALUE_TEXT = { top: 114, fontSize: 78 };
const UNIT_TEXT = { top: 204, fontSize: 22 };

function scaleText({ top, fontSize }: typeof VALUE_TEXT, scale: number): TextStyle {
  return { top: top * scale, fontSize: fontSize * scale, lineHeight: Math.ceil(fontSize * scale * 1.2) };
}

function useAutomaticFullScale(speed: number, unit: SpeedUnit): number {
  const [previousFullScale, setPreviousFullScale] = useState(() => selectFullScale(speed, unit, 0));
  const fullScale = selectFullScale(speed, unit, previousFullScale);
  if (fullScale !== previousFullScale) setPreviousFullScale(fullScale);
  return fullScale;
}

interface SpeedDialProps {
  /** By default the scale suits the unit, and doubles for a speed beyond it. */
  fullScaleMps?: number;
  /** Sizes the box in which the dial is centred. */
  style?: StyleProp<ViewStyle>;
}

export function SpeedDial({ fullScaleMps, style }: SpeedDialProps): ReactElement {
  const unit = useSetting('units');
  const speedMps = useLiveReading((reading) => reading.speedMps);
  const hasHadFix = useHasHadFix();
  const [box, onLayout] = useLayoutSize();

  const speed = speedMps === null ? null : convertSpeedFromMps(speedMps, unit);
  const automaticFullScale = useAutomaticFullScale(speed ?? 0, unit);
  const fullScale = fullScaleMps === undefined ? automaticFullScale : convertSpeedFromMps(fullScaleMps, unit);

  // The dial rests at zero until the first fix, like any speedometer.
  const isFixLost = speedMps === null && hasHadFix;
  const value = isFixLost ? translate('common.noValue') : formatSpeedValue(speedMps ?? 0, unit);
  const unitName = translate(`common.speedUnitName.${unit}`);
  const scale = Math.min(box.width / DIAL_SIZE.width, box.height / DIAL_SIZE.height);

  return (
    <View
      accessible
      role="img"
      aria-label={translate(speed === null ? 'dashboard.noSpeedSummary' : 'dashboard.speedSummary', {
        value,
        unit: unitName,
      })}
      onLayout={onLayout}
      style={[styles.box, style]}
    >
      <View style={[styles.dial, { width: DIAL_SIZE.width * scale, height: DIAL_SIZE.height * scale }]}>
        <DialFace speed={speed} fullScale={fullScale} />
        <AppText
          testID="gauges.dialSpeed"
          variant="figureXl"
          color={speed === null ? 'mutedText' : 'text'}
          style={[styles.text, scaleText(value.length > 4 ? LONG_VALUE_TEXT : VALUE_TEXT, scale)]}
        >
          {value}
        </AppText>
        <AppText
          variant="heading"
          color="mutedText"
          maxFontSizeMultiplier={1}
          style={[styles.text, scaleText(UNIT_TEXT, scale)]}
        >
          {isFixLost ? translate('dashboard.noSignal') : unitName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 160, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the dial's size does not feed back into the size of its box.
  dial: { position: 'absolute' },
  text: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
});
