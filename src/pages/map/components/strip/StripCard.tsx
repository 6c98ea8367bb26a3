import { useStripCardStyles } from "@/pages/map/components/strip/strip-layout";
import { type CoverMural, MuralCover } from "@/shared/cards/mural-cover/MuralCover";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { useTheme } from "@/theme/useTheme";

type StripCardProps = {
  cover: CoverMural;
  title: string;
  detail: string;
  isRoute?: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export const StripCard = ({
  cover,
  title,
  detail,
  isRoute,
  isSelected,
  onPress,
}: StripCardProps) => {
  const { colors } = useTheme();
  const styles = useStripCardStyles();

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && { borderColor: isRoute ? colors.routeText : colors.accent },
      ]}
    >
      <MuralCover mural={cover} style={styles.cover} />
      <Column gap="xs" isFlexible>
        <Text variant="itemTitle" numberOfLines={2} maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        <Text
          variant="mono"
          color={isRoute ? "routeText" : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
        >
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
};
