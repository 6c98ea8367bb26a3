import type { ContentKind } from "@/lib/api/generated/types.gen";
import { type SaveTarget, useSave } from "@/lib/outbox/toggles";
import { playHaptic } from "@/shared/ui/haptics/haptics";

export const useSaveWithHaptic = (targetType: ContentKind, target: SaveTarget) => {
  const { isSaved, toggle } = useSave(targetType, target);

  const toggleSave = () => {
    playHaptic("save");
    toggle();
  };

  return { isSaved, toggleSave };
};
