import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { getMuralOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { findMuralPreview } from "@/lib/cache/mural-preview";
import { usePendingMurals } from "@/lib/outbox/pending-murals";
import { GuestScreen } from "@/pages/route/components/guest-screen/GuestScreen";
import { createStopFromMural } from "@/pages/route/draft/stop-conversion";
import { RouteChoices } from "@/pages/route/screens/add-to-route-screen/RouteChoices";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Header } from "@/shared/ui/header/Header";
import { QueryState } from "@/shared/ui/query-state/QueryState";
import { Screen } from "@/shared/ui/screen/Screen";

export const AddToRouteScreen = ({ muralId }: { muralId: string }) => {
  const { t } = useTranslation();
  const [pending] = usePendingMurals(muralId);
  const query = useQuery({
    ...getMuralOptions({ path: { mural_id: muralId } }),
    enabled: !pending,
  });
  if (!useIsSignedIn()) return <GuestScreen />;
  const data = pending?.mural ?? query.data ?? findMuralPreview(muralId);

  return (
    <Screen>
      <Header leading="close" title={t("route.actions.addStop")} />
      <OfflineBanner />
      <QueryState query={{ ...query, data }}>
        {(mural) => <RouteChoices stop={createStopFromMural(mural)} />}
      </QueryState>
    </Screen>
  );
};
