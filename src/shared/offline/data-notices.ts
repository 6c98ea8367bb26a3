import { router } from "expo-router";
import { getFailureMessage } from "@/lib/api/error-messages";
import { useSessionStore } from "@/lib/auth/session-store";
import { type StorageProblem, useStorageProblemStore } from "@/lib/cache/storage-problems";
import { i18n } from "@/lib/i18n/i18n";
import { type Rejection, useOutboxStore } from "@/lib/outbox/outbox-store";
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

const showStorageProblem = (problem: StorageProblem | undefined): void => {
  if (problem) showToast(i18n.t(`offline.errors.${problem}`), { tone: "error" });
};

const showSessionExpiry = (): void =>
  showToast(i18n.t("offline.sessionExpired"), {
    tone: "error",
    action: { label: i18n.t("common.signIn"), onPress: () => router.push("/sign-in") },
  });

/** Shows a toast for each problem that the data layer meets in the background. */
export const startDataNotices = (): (() => void) => {
  showStorageProblem(useStorageProblemStore.getState().problems.at(-1));
  const unsubscribers = [
    useStorageProblemStore.subscribe(({ problems }) => showStorageProblem(problems.at(-1))),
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
