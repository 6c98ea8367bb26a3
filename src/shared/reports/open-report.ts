import { router } from "expo-router";
import type { ReportTargetType } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";

/** Opens the report sheet, after sign-in for a guest. */
export const openReport = (targetType: ReportTargetType, targetId: string): void =>
  requireAccount(
    () =>
      router.push({
        pathname: "/report",
        params: { target_type: targetType, target_id: targetId },
      }),
    "report",
  );
