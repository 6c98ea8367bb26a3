import { PresentedSheet } from "@/shared/ui/sheet/PresentedSheet";
import type { SheetContentProps } from "@/shared/ui/sheet/SheetContent";

type SheetProps = SheetContentProps & { isOpen: boolean; onClose: () => void };

/** A modal sheet. `children` render in a portal at the root, outside the screen's own contexts. */
export const Sheet = ({ isOpen, ...props }: SheetProps) =>
  isOpen ? <PresentedSheet {...props} /> : null;
