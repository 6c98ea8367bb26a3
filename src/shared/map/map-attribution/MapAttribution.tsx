import { openURL } from "expo-linking";
import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, spacing } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

const LICENCE_URL = "https://www.openstreetmap.org/copyright";

export const MapAttribution = ({ bottom, isLink }: { bottom: number; isLink: boolean }) => {
  const { colors } = useTheme();
  const credit = (
    <Text variant="mono" color="textSecondary" allowFontScaling={false} style={styles.text}>
      © OpenStreetMap
    </Text>
  );

  return (
    <View
      style={[styles.attribution, { bottom: bottom + spacing.xs, backgroundColor: colors.mapLand }]}
    >
      {isLink ? (
        <Touchable role="link" hitSlop={spacing.lg} onPress={() => openURL(LICENCE_URL)}>
          {credit}
        </Touchable>
      ) : (
        credit
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  attribution: {
    position: "absolute",
    left: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  text: { fontSize: 9 },
});
