import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { hasShareErrorReason } from '../../lib/share/shareError';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CodeField } from './CodeField';
import { describeShareError } from './describeShareError';
import type { ReceiveTripModel } from './useReceiveTrip';

function LookupError({ error }: { error: unknown }): ReactElement {
  const { title, message } = describeShareError(error);
  useAnnouncement(title);
  return (
    <View role="alert">
      <AppText variant="bodyStrong" color="poor">
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {message}
      </AppText>
    </View>
  );
}

export function CodeEntryCard({ model }: { model: ReceiveTripModel }): ReactElement {
  const { code, reception, changeCode, pasteCode, findTrip } = model;
  const isSaving = 'fraction' in reception;
  // OfflineNotice reports a missing connection, for as long as it lasts.
  const lookupError =
    reception.phase === 'lookupFailed' && !hasShareErrorReason(reception.error, 'offline')
      ? reception.error
      : null;

  return (
    <Card style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="mutedText" aria-hidden style={styles.label}>
          {translate('sharing.code')}
        </AppText>
        <Button
          label={translate('sharing.receive.paste')}
          variant="link"
          size="compact"
          icon="content-paste"
          isDisabled={isSaving}
          onPress={pasteCode}
        />
      </View>
      <View style={styles.field}>
        <CodeField
          code={code}
          isInvalid={hasShareErrorReason(lookupError, 'notFound')}
          isEditable={!isSaving}
          onChangeText={changeCode}
          onSubmit={findTrip}
        />
        {lookupError !== null && <LookupError error={lookupError} />}
        {lookupError === null && !('preview' in reception) && (
          <AppText variant="caption" color="mutedText">
            {translate('sharing.receive.hint')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, gap: 0 },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  field: { gap: SPACE.md },
});
