import { useEffect, useState } from "react";
import { loadDraft } from "@/pages/upload/draft/draft-storage";
import { reopenRefusedMural } from "@/pages/upload/draft/reopen-refused-mural";
import type { MuralFormValues } from "@/pages/upload/form/mural-form";
import { showErrorToast } from "@/shared/ui/toast/error-toast";

const openDraft = async (userId: string, refusedMuralId?: string): Promise<MuralFormValues> => {
  const draft = await loadDraft(userId);
  if (!refusedMuralId) return draft;
  return reopenRefusedMural(userId, refusedMuralId, draft).catch((error) => {
    showErrorToast(error);
    return draft;
  });
};

/** The stored draft of `userId`, or undefined while it loads and for a guest. */
export const useStoredDraft = (
  userId: string | null,
  refusedMuralId?: string,
): MuralFormValues | undefined => {
  const [loaded, setLoaded] = useState<{ userId: string; values: MuralFormValues }>();

  useEffect(() => {
    if (userId) openDraft(userId, refusedMuralId).then((values) => setLoaded({ userId, values }));
    return () => setLoaded(undefined);
  }, [userId, refusedMuralId]);

  return loaded?.userId === userId ? loaded.values : undefined;
};
