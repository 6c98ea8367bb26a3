import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openWorks, type WorksSubject } from "@/pages/search/works-link";
import { formatSubject } from "@/shared/filters/search-subject";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type WorksRowProps = {
  subject: WorksSubject;
  detail: string;
  /** Stands in for a missing `thumbnailUrl`. */
  icon: LucideIcon;
  thumbnailUrl?: string | null;
};

/** A tag or an artist's name. It opens their works. */
export const WorksRow = ({ subject, detail, icon, thumbnailUrl }: WorksRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = formatSubject(subject, t);

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={() => openWorks(subject)}
      style={styles.row}
    >
      {thumbnailUrl ? (
        <Photo photo={{ url: thumbnailUrl }} style={styles.thumbnail} />
      ) : (
        <View style={styles.icon}>
          <Icon icon={icon} size="sm" color="textSecondary" />
        </View>
      )}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="mono" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size="sm" color="textTertiary" />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: screenMargin,
  },
  thumbnail: {
    width: 52,
    height: 52,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
