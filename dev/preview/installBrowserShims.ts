import { BackHandler, TextInput } from 'react-native';

const MAX_CLICK_DISTANCE_PX = 10;

/** A mouse drag ends in a click, so swiping a row would also open it. A finger's drag does not. */
function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE_PX)
        event.stopPropagation();
    },
    true,
  );
}

/** Fills the gaps of react-native-web that the app would otherwise meet. */
export function installBrowserShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // react-native-web logs an error for each subscription.
  BackHandler.addEventListener = () => ({ remove: () => {} });

  suppressClickAfterDrag();

  const style = document.createElement('style');
  // A phone draws no focus ring in a field and no scroll bar, and a long press selects no text.
  // Nor does it scroll the clipped views around a sheet, as a browser does to reveal a focused control.
  style.textContent = `
    input:focus, textarea:focus { outline: none; }
    #root * { scrollbar-width: none; }
    #root { user-select: none; }
    #root [style*='overflow: hidden']:has([role=dialog]) { overflow: clip !important; }`;
  document.head.append(style);
}
