import type {
  ReportReason,
  ReportTargetRequest,
  ReportTargetType,
} from "@/lib/api/generated/types.gen";
import { i18n } from "@/lib/i18n/i18n";

export const MAX_NOTE_LENGTH = 500;

export type ReportFormValues = { reason: ReportReason | null; note: string };

export const REASONS_BY_TARGET_TYPE: Record<ReportTargetType, ReportReason[]> = {
  mural: ["spam", "offensive", "wrong_location", "other"],
  route: ["spam", "offensive", "wrong_location", "other"],
  comment: ["spam", "offensive", "other"],
  user: ["spam", "offensive", "other"],
};

const getIsTargetType = (value: unknown): value is ReportTargetType =>
  typeof value === "string" && Object.hasOwn(REASONS_BY_TARGET_TYPE, value);

/** Returns undefined for a link whose parameters name no item. */
export const parseReportTarget = ({
  target_type,
  target_id,
}: Record<string, unknown>): ReportTargetRequest | undefined =>
  getIsTargetType(target_type) && typeof target_id === "string" && target_id
    ? { target_type, target_id }
    : undefined;

/** A moderator cannot act on "Something else" without a note. */
export const validateNote = (note: string, { reason }: ReportFormValues): string | undefined =>
  reason === "other" && !note.trim() ? i18n.t("moderation.report.noteError") : undefined;
