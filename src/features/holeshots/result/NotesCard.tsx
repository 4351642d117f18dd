import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { translate } from '../../../i18n/translate';
import type { Holeshot } from '../../../lib/model/holeshot';
import { SPACE } from '../../../theme/metrics';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';

export function NotesCard({ holeshot, onEdit }: { holeshot: Holeshot; onEdit: () => void }): ReactElement {
  const { formatDate } = useRuntime();
  const { notes, startedAt, utcOffsetMinutes } = holeshot;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="mutedText" maxFontSizeMultiplier={1.4}>
          {formatDate(startedAt, utcOffsetMinutes, 'fullDate')} ·{' '}
          {formatDate(startedAt, utcOffsetMinutes, 'time')}
        </AppText>
        <AppText color={notes ? 'text' : 'mutedText'}>
          {notes || translate('holeshots.result.noNotes')}
        </AppText>
      </View>
      <IconButton label={translate('holeshots.result.editNotes')} icon="note-edit-outline" onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACE.md, paddingRight: SPACE.md },
  text: { flex: 1, justifyContent: 'center', gap: SPACE.xs },
});
