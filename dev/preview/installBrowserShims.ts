import { TextInput } from 'react-native';

/** Fills the gaps of react-native-web that the app would otherwise meet. */
export function installBrowserShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement('style');
  // A phone draws no focus ring in a field and no scroll bar, and a long press selects no text.
  style.textContent = `
    input:focus, textarea:focus { outline: none; }
    #root * { scrollbar-width: none; }
    #root { user-select: none; }`;
  document.head.append(style);
}
