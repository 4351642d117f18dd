import type { ComponentProps, ReactElement } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { formatHeading, formatSignedAcceleration } from '../../lib/gauges/readings';
import { formatSpeedValue } from '../../lib/units/formatValues';
import { Figure } from '../../ui/Figure';
import { useLiveReading } from './useGps';

type LiveFigureProps = Pick<ComponentProps<typeof Figure>, 'variant' | 'isCentered' | 'style'>;

export function SpeedFigure(props: LiveFigureProps): ReactElement {
  const unit = useSetting('units');
  const value = useLiveReading(({ speedMps }) => formatSpeedValue(speedMps, unit));
  return (
    <Figure
      testID="gauges.speed"
      variant="figureXl"
      value={value ?? translate('common.noValue')}
      unit={translate(`common.speedUnit.${unit}`)}
      {...props}
    />
  );
}

export function HeadingFigure(props: LiveFigureProps): ReactElement {
  const value = useLiveReading(({ headingDeg }) => (headingDeg === null ? null : formatHeading(headingDeg)));
  return (
    <Figure
      testID="gauges.heading"
      label={translate('dashboard.heading')}
      value={value ?? translate('common.noValue')}
      {...props}
    />
  );
}

export function AccelerationFigure(props: LiveFigureProps): ReactElement {
  const value = useLiveReading(({ accelG }) => formatSignedAcceleration(accelG));
  return (
    <Figure
      testID="gauges.acceleration"
      label={translate('dashboard.acceleration')}
      value={value ?? translate('common.noValue')}
      unit={value === null ? undefined : translate('common.unit.g')}
      {...props}
    />
  );
}
