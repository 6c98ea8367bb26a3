import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { Icon } from "@/shared/ui/icon/Icon";
import { Photo, type PhotoSource } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export type CoverMural = { cover_photo: PhotoSource | null } & Partial<
  Pick<MuralSummary, "visibility" | "status" | "published_at" | "is_gone" | "is_seen">
>;

const visibilityIcons = { public: undefined, followers: Users, private: Lock };

const getStatusKey = (mural: CoverMural) => {
  if (mural.status === "hidden") return "underReview";
  if (mural.published_at === null) return "sending";
  return mural.is_gone ? "gone" : undefined;
};

/** A mural's cover photo, with marks for seen, restricted, gone, sending and under review. */
export const MuralCover = ({
  mural,
  style,
}: {
  mural: CoverMural;
  style: StyleProp<ViewStyle>;
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const statusKey = getStatusKey(mural);
  const visibilityIcon = visibilityIcons[mural.visibility ?? "public"];

  return (
    <View style={[styles.cover, style]}>
      <Photo
        photo={mural.cover_photo}
        style={[StyleSheet.absoluteFill, statusKey && styles.faded]}
      />
      <View style={styles.marks}>
        {visibilityIcon && (
          <View style={styles.mark}>
            <Icon icon={visibilityIcon} size="xs" color="onScrim" />
          </View>
        )}
        {mural.is_seen && (
          <View style={[styles.mark, styles.seenMark]}>
            <Icon icon={Check} size="xs" color="onFill" />
          </View>
        )}
      </View>
      {statusKey && (
        <Text
          variant="mono"
          color="onScrim"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.status}
        >
          {t(`common.muralStatus.${statusKey}`)}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  cover: {
    justifyContent: "flex-end",
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: colors.surfaceRaised,
  },
  faded: { opacity: 0.55 },
  marks: { position: "absolute", top: spacing.xs, right: spacing.xs, flexDirection: "row", gap: 2 },
  mark: { padding: 2, borderRadius: radius.control, backgroundColor: colors.scrim },
  seenMark: { backgroundColor: colors.route },
  status: {
    padding: 2,
    fontSize: 10,
    lineHeight: 13,
    textAlign: "center",
    backgroundColor: colors.onFill,
  },
}));
