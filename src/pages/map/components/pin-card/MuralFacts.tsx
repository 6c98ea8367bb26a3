import Heart from "lucide-react-native/icons/heart";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { calculateDistance, WALKING_SPEED_METERS_PER_SECOND } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { useArtistName } from "@/shared/cards/mural-text";
import type { MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

/** Beyond this distance a walking time tells the user nothing. */
const MAXIMUM_WALK_METERS = 10_000;

export const MuralFacts = ({ pin }: { pin: MuralPin }) => {
  const { t } = useTranslation();
  const { formatCount, formatDistance, formatDuration } = useFormatters();
  const artistName = useArtistName(pin);
  const meters = useLocationStore(({ position }) => position && calculateDistance(position, pin));
  const counts = [
    { icon: Heart, count: pin.like_count, label: t("map.likes", { count: pin.like_count }) },
    {
      icon: Images,
      count: pin.photo_count,
      label: t("common.photoCount", { count: pin.photo_count }),
    },
  ];

  return (
    <Column gap="xs" isFlexible>
      <Text variant={pin.title.length > 14 ? "subheading" : "heading"} numberOfLines={3}>
        {pin.title}
      </Text>
      <Text
        color={pin.artist || pin.artist_name ? "accentText" : "textSecondary"}
        numberOfLines={1}
      >
        {artistName}
      </Text>
      <View>
        {pin.address ? (
          <Text variant="mono" numberOfLines={2}>
            {pin.address}
          </Text>
        ) : null}
        {meters !== null && (
          <Text variant="mono">
            {joinDetails(
              formatDistance(meters),
              meters < MAXIMUM_WALK_METERS &&
                formatDuration(meters / WALKING_SPEED_METERS_PER_SECOND),
            )}
          </Text>
        )}
      </View>
      <Row gap="lg">
        {counts.map(({ icon, count, label }) => (
          <Row key={label} gap="xs" accessible role="img" aria-label={label}>
            <Icon icon={icon} size="xs" color="textTertiary" />
            <Text variant="mono">{formatCount(count)}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
};
