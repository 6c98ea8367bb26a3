import { useTranslation } from "react-i18next";
import { RouteSkeleton } from "@/pages/route/components/route-placeholder/RouteSkeleton";
import type { useRoute } from "@/pages/route/hooks/useRoute";
import { Header } from "@/shared/ui/header/Header";
import { QueryPlaceholder } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";

/** A whole screen for a route that is loading, has failed to load or is not available. */
export const RoutePlaceholder = ({ query }: { query: ReturnType<typeof useRoute> }) => {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header />
      {query.isUnavailable ? (
        <NotAvailableState />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<RouteSkeleton />}
          errorTitle={t("route.detail.loadError")}
        />
      )}
    </Screen>
  );
};
