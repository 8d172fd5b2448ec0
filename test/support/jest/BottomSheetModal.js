import { useImperativeHandle, useState } from 'react';

/** Renders its children only while presented; the library's own mock always renders them. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}
