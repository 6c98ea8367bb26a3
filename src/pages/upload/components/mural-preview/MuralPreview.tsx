import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { appendTags } from "@/lib/tags/tags";
import { STEP_PATHS } from "@/pages/upload/form/steps";
import { useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { useArtistName } from "@/shared/cards/mural-text";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Photo } from "@/shared/ui/photo/Photo";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { radius, spacing } from "@/theme/scales";

/** The draft as others will see it, with a way back to the step behind each part. */
export const MuralPreview = () => {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const photos = useMuralValue("photos");
  const title = useMuralValue("title");
  const description = useMuralValue("description").trim();
  const style = useMuralValue("style");
  const theme = useMuralValue("theme");
  const createdDate = useMuralValue("createdDate");
  const tags = appendTags(useMuralValue("tags"), useMuralValue("tagText"));
  const credit = useArtistName({
    artist: useMuralValue("artist"),
    artist_name: useMuralValue("artistName").trim(),
  });
  const chipLabels = [
    ...new Set([
      style && t(`common.styles.${style}`),
      theme && t(`common.themes.${theme}`),
      ...tags.map((name) => `#${name}`),
    ]),
  ].filter((label) => label !== null);
  const photoCountText = t("common.photoCount", { count: photos.length });

  return (
    <Column gap="md">
      <View>
        <Photo photo={photos[0]} size="large" style={styles.cover} />
        <Chip
          icon={Images}
          label={photoCountText}
          aria-label={`${photoCountText}. ${t("upload.review.editPhotos")}`}
          onPress={() => router.dismissTo(STEP_PATHS.photos)}
          style={styles.photoCount}
        />
      </View>
      <Row align="flex-start">
        <Column isFlexible gap="xs">
          <Text variant="subheading">{title}</Text>
          <Text variant="mono">
            {joinDetails(credit, createdDate && formatCalendarDate(createdDate))}
          </Text>
        </Column>
        <IconButton
          isCompact
          icon={Pencil}
          label={t("upload.review.editDetails")}
          onPress={() => router.dismissTo(STEP_PATHS.details)}
        />
      </Row>
      {description ? (
        <Text color="textSecondary" numberOfLines={3}>
          {description}
        </Text>
      ) : null}
      {chipLabels.length > 0 && (
        <Row shouldWrap>
          {chipLabels.map((label) => (
            <Chip key={label} label={label} />
          ))}
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: radius.control },
  photoCount: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
