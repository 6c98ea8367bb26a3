import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { openDirections } from "@/lib/geo/directions";
import { MuralFacts } from "@/pages/map/components/pin-card/MuralFacts";
import { MuralCover } from "@/shared/cards/mural-cover/MuralCover";
import { useSaveWithHaptic } from "@/shared/hooks/useSaveWithHaptic";
import type { MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { screenMargin, spacing } from "@/theme/scales";

export const MuralPreview = ({ pin }: { pin: MuralPin }) => {
  const { t } = useTranslation();
  const { isSaved, toggleSave } = useSaveWithHaptic("mural", pin);
  const isPending = pin.published_at === null;

  const openMural = () => router.push(`/m/${pin.id}`);

  return (
    <Column gap="lg" style={styles.preview}>
      <Touchable onPress={openMural} style={styles.summary}>
        <MuralCover mural={pin} style={styles.cover} />
        <MuralFacts pin={pin} />
      </Touchable>
      <Row shouldWrap>
        <Button variant="primary" isFlexible label={t("map.viewMural")} onPress={openMural} />
        {!isPending && (
          <IconButton
            icon={Bookmark}
            label={t("common.save")}
            isSelected={isSaved}
            isFilled={isSaved}
            onPress={toggleSave}
          />
        )}
        <IconButton
          icon={Navigation}
          label={t("common.directions")}
          onPress={() => openDirections(pin)}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  preview: { paddingHorizontal: screenMargin },
  summary: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  cover: { width: "34%", aspectRatio: 1 },
});
