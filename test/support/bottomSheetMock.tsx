import { useEffect, useImperativeHandle, useRef, useState } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

export function BottomSheetModalProvider({ children }) {
  return children;
}

/** Unlike the library's own mock, it renders nothing while closed and reports the dismissal. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  const wasPresentedRef = useRef(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  useEffect(() => {
    if (!wasPresentedRef.current && isPresented) onChange(0);
    if (wasPresentedRef.current && !isPresented) onDismiss();
    wasPresentedRef.current = isPresented;
  });
  return isPresented ? children : null;
}
