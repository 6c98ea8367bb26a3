import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { NoMurals } from "@/pages/search/components/no-murals/NoMurals";
import { WorksPinMap } from "@/pages/search/components/works-map/WorksPinMap";
import { fitNearest, getNearestMuralsOptions } from "@/pages/search/map-navigation";
import type { MuralParameters } from "@/shared/filters/filter-parameters";
import { QueryState } from "@/shared/ui/query-state/QueryState";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

/** Opens at the works nearest to the origin in `parameters`. */
export const WorksMap = ({ parameters }: { parameters: MuralParameters }) => {
  const nearest = useQuery({
    ...getNearestMuralsOptions(parameters),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryState query={nearest} skeleton={<Skeleton style={styles.skeleton} />}>
      {({ results }) => {
        const camera = fitNearest(results);
        return camera ? (
          <WorksPinMap parameters={parameters} initialCamera={camera} fallbackPins={results} />
        ) : (
          <NoMurals />
        );
      }}
    </QueryState>
  );
};

const styles = StyleSheet.create({ skeleton: { flex: 1 } });
