import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { SHARE_LIFETIME_DAYS, type SharePreview } from '../../lib/share/shareContract';
import { hasShareErrorReason } from '../../lib/share/shareError';
import type { Reception } from '../../store/sharing/shareReceiver';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card, Divider } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { StepList } from '../../ui/StepList';
import { describeTransferError } from './describeShareError';
import { IconNote } from './IconNote';
import { TransferProgress } from './TransferProgress';

function CodeSteps(): ReactElement {
  return (
    <>
      <SectionHeading title={translate('sharing.receive.stepsHeading')} />
      <Card>
        <StepList
          steps={[
            translate('sharing.receive.steps.open'),
            translate('sharing.receive.steps.share'),
            translate('sharing.receive.steps.expiry', { dayCount: SHARE_LIFETIME_DAYS }),
          ]}
        />
      </Card>
    </>
  );
}

function TripPreview({ preview }: { preview: SharePreview }): ReactElement {
  const { formatDate } = useRuntime();
  const { name, startedAt, utcOffsetMinutes, sizeBytes } = preview;
  useAnnouncement(`${translate('sharing.receive.found')}: ${name}`);
  return (
    <>
      <AppText variant="heading" role="heading">
        {name}
      </AppText>
      <View style={styles.figures}>
        <Figure
          label={translate('sharing.receive.date')}
          value={formatDate(startedAt, utcOffsetMinutes, 'fullDate')}
          variant="figureXs"
        />
        <Figure
          label={translate('sharing.receive.size')}
          value={formatFileSize(sizeBytes)}
          variant="figureXs"
        />
      </View>
    </>
  );
}

/** The trip that the code names, or where to get a code. */
export function ReceiveResult({ reception }: { reception: Reception }): ReactElement {
  if (!('preview' in reception)) return <CodeSteps />;
  const hasFailed = reception.phase === 'saveFailed' && !hasShareErrorReason(reception.error, 'offline');

  return (
    <>
      {hasFailed && (
        <Notice
          tone="poor"
          icon="cloud-alert-outline"
          {...describeTransferError(reception.error, 'receive')}
        />
      )}
      <Card>
        {reception.phase === 'previewing' && (
          <View style={styles.badge}>
            <Badge tone="good" icon="check" label={translate('sharing.receive.found')} />
          </View>
        )}
        {'fraction' in reception && (
          <>
            <TransferProgress
              label={translate(`sharing.receive.${reception.phase}`)}
              fraction={reception.fraction}
              sizeBytes={reception.phase === 'downloading' ? reception.preview.sizeBytes : undefined}
            />
            <Divider />
          </>
        )}
        <TripPreview preview={reception.preview} />
      </Card>
      <IconNote icon="lock-outline" text={translate('sharing.receive.readOnly')} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xxl, rowGap: SPACE.sm },
});
