import type { ReportTargetRequest } from "@/lib/api/generated/types.gen";
import { ReportSheet } from "@/pages/moderation/components/report-sheet/ReportSheet";
import { SheetScreen } from "@/shared/ui/sheet-screen/SheetScreen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";

export const ReportScreen = ({ target }: { target: ReportTargetRequest | undefined }) =>
  target ? (
    <ReportSheet target={target} />
  ) : (
    <SheetScreen>
      <NotAvailableState />
    </SheetScreen>
  );
