import { Redirect, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { WalkView } from "@/pages/route/components/walk-view/WalkView";
import { useStoredRecord } from "@/pages/route/storage/useStoredRecord";
import { generatedWalkRecord, saveWalkAsRoute } from "@/pages/route/walk/generated-walk";
import type { Walk } from "@/pages/route/walk/walk";
import { useOfflineRoute } from "@/shared/offline/useOfflineRoute";
import { Screen } from "@/shared/ui/screen/Screen";

const closeWalk = () => {
  void generatedWalkRecord.write(null);
  router.dismissTo("/");
};

const GeneratedWalkView = ({ walk }: { walk: Walk }) => {
  const { t } = useTranslation();
  useOfflineRoute(walk);

  const saveAction = { label: t("walk.plan.saveAsRoute"), onPress: () => saveWalkAsRoute(walk) };
  return <WalkView walk={walk} finishAction={saveAction} onDone={closeWalk} />;
};

export const GeneratedWalkScreen = () => {
  const [walk] = useStoredRecord(generatedWalkRecord);

  if (walk === undefined) return <Screen />;
  return walk ? <GeneratedWalkView walk={walk} /> : <Redirect href="/walk-from-here" />;
};
