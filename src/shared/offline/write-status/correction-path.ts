import { i18n } from "@/lib/i18n/i18n";
import type { PendingWrite } from "@/lib/outbox/outbox-store";

/** Returns the path of the form that corrects `write`, if the server refused it and one exists. */
export const getCorrectionPath = ({ definition, payload, failure }: PendingWrite) =>
  failure?.isRefusal ? definition.describe(payload, i18n.t).editPath : undefined;
