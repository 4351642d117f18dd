import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { translate } from '../i18n/translate';
import { countCharacters, truncateCharacters } from '../lib/text/graphemes';
import { RADIUS, SPACE } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/textStyles';
import { createThemedStyles, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InsideSheetContext } from './Sheet';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus' | 'onBlur'> {
  label: string;
  /** The label is then spoken only; the placeholder must say the same. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Counts grapheme clusters, which the native `maxLength` would split. */
  maxCharacterCount?: number;
  icon?: IconName;
  error?: string | null;
}

/** A single-line field shows its counter from this fraction of the limit. */
const COUNTER_THRESHOLD = 0.8;

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    isLabelHidden,
    maxCharacterCount: maxCount,
    icon,
    error,
    onChangeText,
    onBlur,
    ...inputProps
  } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const characterCount = countCharacters(props.value);
  const hasCounter =
    maxCount !== undefined && (props.multiline === true || characterCount >= maxCount * COUNTER_THRESHOLD);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="mutedText" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        {icon && <Icon name={icon} color="mutedText" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onChangeText={(text) =>
            onChangeText(maxCount === undefined ? text : truncateCharacters(text, maxCount))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
          {...inputProps}
        />
      </View>
      {(Boolean(error) || hasCounter) && (
        <View style={styles.footer}>
          <AppText
            variant="captionStrong"
            color="poor"
            role={error ? 'alert' : undefined}
            style={styles.error}
          >
            {error}
          </AppText>
          {hasCounter && (
            <AppText variant="caption" color="mutedText">
              {translate('common.characterCount', { characterCount, maxCount })}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACE.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.poor },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACE.sm,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multilineInput: { minHeight: 104, maxHeight: 180, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: SPACE.sm },
  error: { flex: 1 },
}));
