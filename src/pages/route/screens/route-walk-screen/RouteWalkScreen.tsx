import { Redirect } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { RoutePlaceholder } from "@/pages/route/components/route-placeholder/RoutePlaceholder";
import { WalkView } from "@/pages/route/components/walk-view/WalkView";
import { useRoute } from "@/pages/route/hooks/useRoute";
import { getCanShare, shareRoute } from "@/pages/route/share-route";
import { goBack } from "@/shared/ui/header/go-back";

export const RouteWalkScreen = ({ routeId }: { routeId: string }) => {
  const { t } = useTranslation();
  const query = useRoute(routeId);
  const route = query.data;
  if (!route) return <RoutePlaceholder query={query} />;
  if (route.is_incomplete) return <Redirect href={`/r/${route.id}`} />;

  const share = { icon: Share2, label: t("common.share"), onPress: () => shareRoute(route) };
  return (
    <WalkView walk={route} finishAction={getCanShare(route) ? share : undefined} onDone={goBack} />
  );
};
