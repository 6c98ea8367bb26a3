import { i18n } from "@/lib/i18n/i18n";
import type { PhotoSource } from "@/pages/upload/photos/pick-photos";
import { getServices } from "@/services/provider";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { showDialog } from "@/shared/ui/dialog/dialog-store";
import { Text } from "@/shared/ui/text/Text";

/** Explains a denied permission, and resolves to the other source if the user chooses it. */
export const explainDenial = async (source: PhotoSource): Promise<PhotoSource | undefined> => {
  const title = i18n.t(`upload.sources.${source}.deniedTitle`);
  const choice = await showDialog<PhotoSource | "settings">(title, (close) => (
    <>
      <Text color="textSecondary">{i18n.t(`upload.sources.${source}.deniedMessage`)}</Text>
      <Column gap="sm">
        <Button
          variant="primary"
          label={i18n.t("common.openSettings")}
          onPress={() => close("settings")}
        />
        <Button
          label={i18n.t(`upload.sources.${source}.alternative`)}
          onPress={() => close(source === "camera" ? "gallery" : "camera")}
        />
      </Column>
    </>
  ));
  if (choice !== "settings") return choice;
  await getServices().systemSettings.openAppSettings();
};
