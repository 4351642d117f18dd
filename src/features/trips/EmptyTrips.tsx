import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { translate } from '../../i18n/translate';
import { HULL_PATH } from '../../map/MapSymbols';
import { useTheme } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { StatusPanel } from '../../ui/StatusPanel';
import { useIsLandscape } from '../../ui/windowSizeHooks';

function RouteIllustration(): ReactElement {
  const { colors } = useTheme();
  const scale = useIsLandscape() ? 0.5 : 1;
  return (
    <View aria-hidden>
      <Svg width={220 * scale} height={136 * scale} viewBox="0 0 220 136">
        <Ellipse cx={110} cy={68} rx={110} ry={68} fill={colors.tint} />
        <Path
          d="M40 98C62 112 104 106 98 76S122 28 152 42"
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray={[0.1, 11]}
        />
        <Circle cx={40} cy={98} r={7.5} fill={colors.good} />
        <Path d={HULL_PATH} transform="translate(176 53) rotate(115) scale(1.2)" fill={colors.primary} />
      </Svg>
    </View>
  );
}

/** `children` are further actions. */
export function EmptyTrips({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusPanel illustration={<RouteIllustration />} title={translate('trips.empty')}>
      <Button
        label={translate('trips.goToDashboard')}
        variant="primary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' })}
      />
      {children}
    </StatusPanel>
  );
}
