import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

/** With less room than this for the icon and the text, a row's controls move below them. */
const MIN_CONTENT_WIDTH = 120;

interface RowContentProps {
  icon: IconName;
  title: string;
  hint?: string;
  isDestructive?: boolean;
}

function RowContent({ icon, title, hint, isDestructive }: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Icon name={icon} color={isDestructive ? 'poor' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'poor' : 'text'}>
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="mutedText">
            {hint}
          </AppText>
        )}
      </View>
    </>
  );
}

/** A row of a card, with its own controls as children. */
export function ControlRow({
  children,
  ...content
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <View style={[styles.rowContent, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <RowContent {...content} />
      </View>
      {children}
    </View>
  );
}

export function ActionRow({ onPress, ...content }: RowContentProps & { onPress: () => void }): ReactElement {
  return (
    <PressableSurface
      label={content.title}
      accessibilityHint={content.hint}
      onPress={onPress}
      style={useStyles().row}
    >
      <RowContent {...content} />
      {!content.isDestructive && <Icon name="chevron-right" />}
    </PressableSurface>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target, since a native switch is smaller than 48 dp. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableSurface
      role="switch"
      label={content.title}
      accessibilityHint={content.hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.switchTrack, isOn && styles.activeSwitchTrack]}>
        <View style={styles.switchThumb} />
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT.button,
    paddingVertical: SPACE.sm,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  rowContent: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  switchTrack: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  activeSwitchTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  switchThumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.onFill },
}));
