import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export type StopBadgeProps = { number: number; isVisited?: boolean };

/** A route stop's number, on the map and in lists. */
export const StopBadge = ({ number, isVisited }: StopBadgeProps) => {
  const styles = useStyles();

  return (
    <View style={[styles.badge, isVisited && styles.visited]}>
      {isVisited ? (
        <Icon icon={Check} size="xs" color="background" />
      ) : (
        <Text variant="itemTitle" color="onFill" allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.onFill,
    backgroundColor: colors.route,
  },
  visited: { borderColor: colors.background, backgroundColor: colors.textSecondary },
  number: { fontSize: 13 },
}));
