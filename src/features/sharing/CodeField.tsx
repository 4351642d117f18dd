import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { SHARE_CODE_LENGTH } from '../../lib/share/shareCode';
import { useTheme } from '../../theme/theme';
import { CodeTiles } from './CodeTiles';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  isEditable: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** One real text input over the tiles, so that typing, deleting, pasting and screen readers work as usual. */
export function CodeField({
  code,
  isInvalid,
  isEditable,
  onChangeText,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const { platform } = useRuntime().services.system;
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && code.length < SHARE_CODE_LENGTH ? code.length : undefined;

  return (
    <View>
      <CodeTiles code={code} variant={isInvalid ? 'invalid' : 'field'} activeIndex={activeIndex} />
      <TextInput
        aria-label={translate('sharing.code')}
        value={code}
        // The tiles show the caret at the end, wherever the input was tapped.
        selection={{ start: code.length, end: code.length }}
        readOnly={!isEditable}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        // Android's password keyboard has a digit row and composes no words, which uppercasing would duplicate.
        keyboardType={platform === 'android' ? 'visible-password' : 'ascii-capable'}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        disableFullscreenUI
        returnKeyType="search"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
