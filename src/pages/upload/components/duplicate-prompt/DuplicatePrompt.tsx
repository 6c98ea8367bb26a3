import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MuralRow, type RowMural } from "@/shared/cards/mural-row/MuralRow";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { radius, spacing } from "@/theme/scales";

export type DuplicateAnswer = { sameMuralId: string | null };

type DuplicatePromptProps = { murals: RowMural[]; onAnswer: (answer: DuplicateAnswer) => void };

export const DuplicatePrompt = ({ murals, onAnswer }: DuplicatePromptProps) => {
  const { t } = useTranslation();
  const [selectedMural, setSelectedMural] = useState(murals[0]);

  return (
    <>
      <Text color="textSecondary">{t("upload.duplicate.message")}</Text>
      <View>
        <Photo photo={selectedMural?.cover_photo} size="large" style={styles.cover} />
        {murals.map((mural) => (
          <MuralRow
            key={mural.id}
            mural={mural}
            isSelected={mural === selectedMural}
            onPress={() => setSelectedMural(mural)}
            trailing={
              murals.length > 1 &&
              mural === selectedMural && <Icon icon={Check} color="accentText" />
            }
            style={styles.row}
          />
        ))}
      </View>
      <Column gap="sm">
        <Button
          variant="primary"
          label={t("upload.duplicate.yes")}
          onPress={() => onAnswer({ sameMuralId: selectedMural?.id ?? null })}
        />
        <Button label={t("upload.duplicate.no")} onPress={() => onAnswer({ sameMuralId: null })} />
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, marginBottom: spacing.sm, borderRadius: radius.control },
  row: { paddingHorizontal: 0 },
});
