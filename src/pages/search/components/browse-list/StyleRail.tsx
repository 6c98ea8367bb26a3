import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { StyleCover } from "@/lib/api/generated/types.gen";
import { Rail } from "@/pages/search/components/rail/Rail";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";
import { openWorks } from "@/pages/search/works-link";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** One card for each style, with its most popular mural as the background. */
export const StyleRail = ({ covers }: { covers: StyleCover[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  if (covers.length === 0) return null;

  return (
    <>
      <SectionTitle title={t("search.styles")} />
      <Rail>
        {covers.map(({ style, thumbnail_url: url }) => (
          <Touchable
            key={style}
            onPress={() => openWorks({ kind: "style", value: style })}
            style={styles.card}
          >
            <Photo photo={url ? { url } : null} style={StyleSheet.absoluteFill} />
            <Text variant="itemTitle" style={styles.name}>
              {t(`common.styles.${style}`)}
            </Text>
          </Touchable>
        ))}
      </Rail>
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: {
    minWidth: 136,
    height: 96,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    paddingRight: spacing.sm,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  name: { paddingTop: spacing.xs, paddingRight: spacing.sm, backgroundColor: colors.background },
}));
