import { router } from "expo-router";
import { getFailureMessage } from "@/lib/api/error-messages";
import { useSessionStore } from "@/lib/auth/session-store";
import { i18n } from "@/lib/i18n/i18n";
import { type Rejection, useOutboxStore } from "@/lib/outbox/outbox-store";
import { type StorageErrorCode, useStorageErrorStore } from "@/lib/storage/storage-errors";
import { showToast } from "@/shared/ui/toast/toast-store";

const showRejection = ({ definition, payload, failure }: Rejection): void => {
  const { label } = definition.describe(payload, i18n.t);
  const isKept = failure.isRefusal && definition.kind !== "toggle";
  const review = { label: i18n.t("offline.review"), onPress: () => router.navigate("/outbox") };
  showToast(i18n.t("offline.rejected", { label, reason: getFailureMessage(failure) }), {
    tone: "error",
    action: isKept ? review : undefined,
  });
};

const showStorageError = (code: StorageErrorCode | undefined): void => {
  if (code) showToast(i18n.t(`offline.errors.${code}`), { tone: "error" });
};

const showSessionExpiry = (): void =>
  showToast(i18n.t("offline.sessionExpired"), {
    tone: "error",
    action: { label: i18n.t("common.signIn"), onPress: () => router.push("/sign-in") },
  });

/** Shows a toast for each error that the data layer meets in the background. */
export const startDataNotices = (): (() => void) => {
  showStorageError(useStorageErrorStore.getState().codes.at(-1));
  const unsubscribers = [
    useStorageErrorStore.subscribe(({ codes }) => showStorageError(codes.at(-1))),
    useOutboxStore.subscribe(({ lastRejection }, previous) => {
      if (lastRejection && lastRejection !== previous.lastRejection) showRejection(lastRejection);
    }),
    useSessionStore.subscribe(({ hasExpired }, previous) => {
      if (hasExpired && !previous.hasExpired) showSessionExpiry();
    }),
  ];
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
};
