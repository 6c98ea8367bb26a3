import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";

export const UploaderLine = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { owner } = mural;
  const text = joinDetails(
    owner ? t("mural.addedBy", { handle: owner.handle }) : t("mural.addedAnonymously"),
    formatTimeAgo(mural.published_at ?? mural.created_at),
  );
  const content = (
    <>
      <Icon icon={Camera} size="xs" color="textTertiary" />
      <Text variant="mono" style={styles.text}>
        {text}
      </Text>
    </>
  );

  return owner ? (
    <Touchable onPress={() => router.push(`/u/${owner.handle}`)} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minimumTouchSize,
    marginVertical: -spacing.sm,
  },
  text: { flex: 1 },
});
