import { useEffect, useState } from "react";
import { loadDraft } from "@/pages/upload/draft/draft-storage";
import type { MuralFormValues } from "@/pages/upload/form/mural-form";

/** The stored draft of `userId`, or undefined while it loads and for a guest. */
export const useStoredDraft = (userId: string | null): MuralFormValues | undefined => {
  const [loaded, setLoaded] = useState<{ userId: string; values: MuralFormValues }>();

  useEffect(() => {
    if (userId) loadDraft(userId).then((values) => setLoaded({ userId, values }));
    return () => setLoaded(undefined);
  }, [userId]);

  return loaded?.userId === userId ? loaded.values : undefined;
};
