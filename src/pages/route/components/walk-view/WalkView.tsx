import { ActiveWalk } from "@/pages/route/components/walk-view/ActiveWalk";
import { type FinishAction, WalkFinish } from "@/pages/route/components/walk-view/WalkFinish";
import { useWalkSession } from "@/pages/route/walk/useWalkSession";
import type { Walk } from "@/pages/route/walk/walk";
import { defineProgressRecord } from "@/pages/route/walk/walk-progress";
import { Screen } from "@/shared/ui/screen/Screen";

type WalkViewProps = {
  walk: Walk;
  finishAction?: FinishAction;
  /** Leaves the finish screen. The progress has been cleared. */
  onDone: () => void;
};

/** Guides the user from stop to stop, then shows the finish screen. */
export const WalkView = ({ walk, finishAction, onDone }: WalkViewProps) => {
  const session = useWalkSession(walk);
  if (!session.isLoaded) return <Screen />;
  if (session.nextStop) return <ActiveWalk session={session} nextStop={session.nextStop} />;

  const closeWalk = () => {
    void defineProgressRecord(walk.id).write(null);
    onDone();
  };
  return <WalkFinish session={session} action={finishAction} onDone={closeWalk} />;
};
