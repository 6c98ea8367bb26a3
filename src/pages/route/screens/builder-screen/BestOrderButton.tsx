import { useMutation } from "@tanstack/react-query";
import Undo2 from "lucide-react-native/icons/undo-2";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { previewRoute } from "@/lib/api/generated/sdk.gen";
import type { MuralSummary, RoutePreview } from "@/lib/api/generated/types.gen";
import { queryClient } from "@/lib/cache/query-client";
import type { WalkingLine } from "@/lib/geo/walking-line";
import { useFormatters } from "@/lib/i18n/formatters";
import { sortStops } from "@/pages/route/draft/draft-store";
import { getLineOptions, toPoints } from "@/pages/route/hooks/useWalkingLine";
import { Button } from "@/shared/ui/button/Button";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

type BestOrderButtonProps = { stops: MuralSummary[]; line: WalkingLine };

const listIds = (stops: MuralSummary[]) => stops.map(({ id }) => id);

const fetchBestOrder = async (stops: MuralSummary[]) =>
  (await previewRoute({ body: { points: toPoints(stops), should_optimize: true } })).data;

/** Sorts the stops for the shortest walk, and offers Undo until the order changes again. */
export const BestOrderButton = ({ stops, line }: BestOrderButtonProps) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { mutate, isPending } = useMutation({ mutationFn: fetchBestOrder });
  const [lastSort, setLastSort] = useState<{ previousIds: string[]; sortedIds: string[] }>();

  const applyOrder = (preview: RoutePreview) => {
    if (preview.order.every((stopIndex, index) => stopIndex === index)) {
      return showToast(t("route.builder.alreadyBest"));
    }
    const sortedStops = preview.order.flatMap((index) => stops[index] ?? []);
    queryClient.setQueryData(getLineOptions(sortedStops).queryKey, preview);
    sortStops(listIds(sortedStops));
    setLastSort({ previousIds: listIds(stops), sortedIds: listIds(sortedStops) });
    playHaptic("reorder");
    // A straight estimate of the previous order can be shorter than any real walk.
    const savedMeters = line.distance_m - preview.distance_m;
    const shortened = t("route.builder.shortened", { distance: formatDistance(savedMeters) });
    showToast(savedMeters > 0 ? shortened : t("route.builder.reordered"), { tone: "success" });
  };

  const requestOrder = () =>
    mutate(stops, {
      onSuccess: applyOrder,
      onError: showErrorToast,
    });

  return lastSort?.sortedIds.join() === listIds(stops).join() ? (
    <Button
      isCompact
      icon={Undo2}
      label={t("common.undo")}
      onPress={() => sortStops(lastSort.previousIds)}
    />
  ) : (
    <Button
      isCompact
      icon={WandSparkles}
      label={t("route.builder.bestOrder")}
      isLoading={isPending}
      onPress={requestOrder}
    />
  );
};
