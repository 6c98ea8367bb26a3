import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { sortStops } from "@/pages/route/draft/draft-store";
import { SortableStopRow } from "@/pages/route/screens/builder-screen/SortableStopRow";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { spacing } from "@/theme/scales";

type SortableStopsProps = { stops: MuralSummary[]; header: ReactNode };

/** Only the handle drags, so a drag needs no long press, and a quick start does not cancel it. */
const DRAG_ACTIVATION = { dragActivationDelay: 0, dragActivationFailOffset: 200 };

export const SortableStops = ({ stops, header }: SortableStopsProps) => {
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Animated.ScrollView
      ref={scrollableRef}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {header}
      <Sortable.Grid
        customHandle
        data={stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SortableStopRow stop={item} index={index} stopCount={stops.length} />
        )}
        scrollableRef={scrollableRef}
        {...DRAG_ACTIVATION}
        activeItemScale={1}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        overDrag="none"
        onDragStart={() => playHaptic("selection")}
        onOrderChange={() => playHaptic("reorder")}
        onDragEnd={({ data }) => sortStops(data.map(({ id }) => id))}
      />
    </Animated.ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.sm },
});
