import { useTranslation } from "react-i18next";
import { joinDetails } from "@/lib/i18n/formatters";
import { useStoredRecord } from "@/pages/route/storage/useStoredRecord";
import type { Walk } from "@/pages/route/walk/walk";
import { defineProgressRecord, summarizeProgress } from "@/pages/route/walk/walk-progress";

/** "Continue walk · 2 of 5", or undefined for a walk that has not started. */
export const useResumeLabel = (walk: Walk): string | undefined => {
  const { t } = useTranslation();
  const [progress] = useStoredRecord(defineProgressRecord(walk.id));
  const current = progress ? summarizeProgress(walk, progress).outcomes.size : 0;
  if (current === 0) return undefined;
  return joinDetails(
    t("route.detail.continueWalk"),
    t("walk.progress", { current, total: walk.stops.length }),
  );
};
