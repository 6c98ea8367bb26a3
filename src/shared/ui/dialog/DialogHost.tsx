import { useDialogStore } from "@/shared/ui/dialog/dialog-store";
import { PresentedSheet } from "@/shared/ui/sheet/PresentedSheet";

export const DialogHost = () => {
  const dialog = useDialogStore((state) => state.dialog);

  return (
    dialog && (
      <PresentedSheet key={dialog.id} title={dialog.title} onClose={dialog.dismiss}>
        {dialog.content}
      </PresentedSheet>
    )
  );
};
