import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { translate } from '../../i18n/translate';
import { buildMovieItems, computeMovieDurationS } from '../../lib/movie/movieItems';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { formatMediaDuration } from '../media/describeNote';

export function PlayMovieButton({ tripId }: { tripId: string }): ReactElement {
  const navigation = useNavigation();
  const { status, waypoints } = useTripWaypoints(tripId);
  const items = useMemo(() => buildMovieItems(waypoints), [waypoints]);
  const isEmpty = status === 'ready' && items.length === 0;
  const label =
    items.length > 0
      ? translate('playback.movie.playWithLength', {
          length: formatMediaDuration(computeMovieDurationS(items)),
        })
      : translate('playback.movie.play');

  return (
    <View style={styles.container}>
      <Button
        label={label}
        icon="play"
        variant="primary"
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('MoviePlayer', { tripId })}
      />
      {isEmpty && (
        <AppText variant="caption" color="mutedText" isCentered>
          {translate('playback.movie.empty')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.xs } });
