import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { generateWalk } from "@/lib/api/generated/sdk.gen";
import type { GenerateWalkRequest } from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import { TooFewMurals } from "@/pages/route/screens/walk-planner-screen/TooFewMurals";
import {
  DEFAULT_OPTIONS,
  WalkOptionsForm,
} from "@/pages/route/screens/walk-planner-screen/WalkOptionsForm";
import { WalkPlan } from "@/pages/route/screens/walk-planner-screen/WalkPlan";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { showErrorToast } from "@/shared/ui/toast/error-toast";

/** Asks for the options, then shows the walk that the server made from `origin`. */
export const WalkPlannerScreen = ({ origin }: { origin: Coordinates }) => {
  const isFocused = useIsFocused();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { data, variables, mutate, reset, isPending } = useMutation({
    mutationFn: async (body: GenerateWalkRequest) => (await generateWalk({ body })).data,
    onError: showErrorToast,
  });
  const generateFrom = ({ lat, lng }: Coordinates) => mutate({ ...options, lat, lng });
  useAndroidBack(reset, isFocused && data !== undefined);

  if (!data) {
    return (
      <WalkOptionsForm
        options={options}
        isGenerating={isPending}
        onChange={setOptions}
        onSubmit={() => generateFrom(origin)}
      />
    );
  }
  if (data.stops.length === 0) {
    return <TooFewMurals area={data.nearest_area} onChooseArea={generateFrom} onBack={reset} />;
  }
  return <WalkPlan generatedWalk={data} request={variables} onBack={reset} />;
};
