import { useEffect, useState } from "react";
import { openDraft, refreshStop, useDraftStore } from "@/pages/route/draft/draft-store";
import { createDraft, draftRecord } from "@/pages/route/draft/route-draft";
import { StopsStep } from "@/pages/route/screens/builder-screen/StopsStep";
import { Screen } from "@/shared/ui/screen/Screen";

export const NewRouteLoader = () => {
  const [isLoaded, setIsLoaded] = useState(false);
  const session = useDraftStore((state) => state.session);

  useEffect(() => {
    void draftRecord.read().then((draft) => {
      openDraft(draft ?? createDraft(), "new");
      setIsLoaded(true);
      draft?.stops.forEach(refreshStop);
    });
  }, []);

  return isLoaded && session ? <StopsStep session={session} /> : <Screen />;
};
