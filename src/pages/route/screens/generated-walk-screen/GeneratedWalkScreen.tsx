import { Redirect, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { WalkView } from "@/pages/route/components/walk-view/WalkView";
import { useStoredRecord } from "@/pages/route/storage/useStoredRecord";
import { generatedWalkRecord, saveWalkAsRoute } from "@/pages/route/walk/generated-walk";
import { Screen } from "@/shared/ui/screen/Screen";

const closeWalk = () => {
  void generatedWalkRecord.write(null);
  router.dismissTo("/");
};

export const GeneratedWalkScreen = () => {
  const { t } = useTranslation();
  const [walk] = useStoredRecord(generatedWalkRecord);
  if (walk === undefined) return <Screen />;
  if (walk === null) return <Redirect href="/walk-from-here" />;

  const save = { label: t("walk.plan.saveAsRoute"), onPress: () => saveWalkAsRoute(walk) };
  return <WalkView walk={walk} finishAction={save} onDone={closeWalk} />;
};
