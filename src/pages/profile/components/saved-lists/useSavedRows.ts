import { saveAction } from "@/lib/outbox/actions/save-action";
import { useRemainingRows } from "@/pages/profile/hooks/useRemainingRows";

/** Returns `rows` without those whose removal from the favourites waits in the outbox. */
export const useSavedRows = <Row extends { id: string }>(rows: Row[]): Row[] =>
  useRemainingRows(rows, saveAction, ({ targetId, isSaved }, row) => !isSaved && targetId === row.id);
