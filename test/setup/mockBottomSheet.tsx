import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

const bottomSheet = jest.requireActual('@gorhom/bottom-sheet');

const EmptyContainer = () => null;

/** The real modal, except that `dismiss` completes at once: its closing animation needs a native layout. */
function BottomSheetModal({ ref, onDismiss, containerComponent, ...props }) {
  const modalRef = useRef(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const reportDismissal = useEffectEvent(onDismiss);

  useImperativeHandle(ref, () => ({
    present: () => modalRef.current.present(),
    dismiss: () => setIsDismissed(true),
  }));
  useEffect(() => {
    if (isDismissed) reportDismissal();
  }, [isDismissed]);

  return (
    <bottomSheet.BottomSheetModal
      {...props}
      ref={modalRef}
      containerComponent={isDismissed ? EmptyContainer : containerComponent}
    />
  );
}

module.exports = { ...bottomSheet, __esModule: true, BottomSheetModal };
