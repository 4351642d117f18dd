import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { computeContentHash } from '../../lib/share/contentHash';
import type { LiveShare } from '../../lib/share/shareRecord';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsLandscape, useIsShortWindow } from '../../ui/windowSizeHooks';
import { CodeTiles } from './CodeTiles';
import { ShareLayout } from './ShareLayout';
import { useLiveShareActions } from './useLiveShareActions';

export function LiveShareView({ trip, share }: { trip: Trip; share: LiveShare }): ReactElement {
  const { expiry, isStopping, sendCode, copyCode, replaceCode, stopSharing } = useLiveShareActions(
    trip,
    share,
  );
  const { status, waypoints } = useTripWaypoints(trip.id);
  const isLandscape = useIsLandscape();
  const isShortWindow = useIsShortWindow();
  const spokenCode = translate('sharing.spokenCode', { characters: [...share.code].join(' ') });
  useAnnouncement(spokenCode);
  const isEdited = status === 'ready' && computeContentHash(trip.name, waypoints) !== share.contentHash;
  const sendButton = (
    <Button
      label={translate('sharing.share.send')}
      variant="primary"
      icon="share-variant"
      onPress={sendCode}
    />
  );

  return (
    <ShareLayout
      trip={trip}
      notices={
        isEdited && (
          <Notice
            tone="fair"
            icon="pencil-outline"
            title={translate('sharing.share.edited.title')}
            message={translate('sharing.share.edited.message')}
          >
            <Button label={translate('sharing.share.edited.action')} size="compact" onPress={replaceCode} />
          </Notice>
        )
      }
      actions={
        <>
          {!isLandscape && sendButton}
          <ButtonRow>
            <Button label={translate('sharing.share.copy')} icon="content-copy" onPress={copyCode} />
            <Button
              label={translate('sharing.share.stop.action')}
              variant="destructive"
              isBusy={isStopping}
              onPress={stopSharing}
            />
            {isLandscape && sendButton}
          </ButtonRow>
        </>
      }
    >
      <Card style={[styles.card, isShortWindow && styles.compactCard]}>
        <Badge tone="good" icon="check" label={translate('sharing.share.ready')} />
        <View accessible aria-label={spokenCode} testID="share.code" style={styles.code}>
          <CodeTiles code={share.code} />
        </View>
        <AppText variant={isShortWindow ? 'caption' : 'body'} color="mutedText" isCentered>
          {`${translate('sharing.share.instructions')}\n${translate('sharing.share.expiry', expiry)}`}
        </AppText>
      </Card>
      {share.omittedItemCount > 0 && (
        <Notice tone="fair" icon="file-alert-outline" message={translate('sharing.share.omitted')} />
      )}
    </ShareLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACE.xl, gap: SPACE.lg },
  compactCard: { paddingVertical: SPACE.md, gap: SPACE.md },
  code: { alignSelf: 'stretch' },
});
