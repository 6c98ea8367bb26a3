import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isNotFoundError } from "@/lib/api/errors";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { RouteSkeleton } from "@/pages/route/components/route-state/RouteSkeleton";
import type { useRoute } from "@/pages/route/hooks/useRoute";
import { Header } from "@/shared/ui/header/Header";
import { QueryPlaceholder } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";

type RouteStateProps = {
  query: ReturnType<typeof useRoute>;
  children: (route: RouteDetail) => ReactNode;
};

/** Renders `children` with the route, or a whole screen that explains its absence. */
export const RouteState = ({ query, children }: RouteStateProps) => {
  const { t } = useTranslation();
  if (query.data && !isNotFoundError(query.error)) return children(query.data);

  return (
    <Screen>
      <Header />
      {query.isDeleted ? (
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
