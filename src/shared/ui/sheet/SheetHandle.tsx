import { View } from "react-native";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const SheetHandle = () => {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  handle: { alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.md },
  indicator: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
}));
