import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { SheetBackdrop } from "@/shared/ui/sheet/SheetBackdrop";
import { SheetContent, type SheetContentProps } from "@/shared/ui/sheet/SheetContent";
import { useSheetProps } from "@/shared/ui/sheet/useSheetProps";

/** Slides in when mounted and out when unmounted. */
export const PresentedSheet = (props: SheetContentProps & { onClose: () => void }) => {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const sheetProps = useSheetProps();
  useAndroidBack(props.onClose);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      {...sheetProps}
      ref={modalRef}
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      // The exit animation also ends in onDismiss, when a successor may already be open.
      onDismiss={() => isMountedRef.current && props.onClose()}
    >
      <SheetContent {...props} />
    </BottomSheetModal>
  );
};
