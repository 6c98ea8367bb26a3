import { View } from "react-native";
import { createThemedStyles } from "@/theme/themed-styles";

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: "accent" | "route";
};

export const ProgressBar = ({ fraction, label, tone = "accent" }: ProgressBarProps) => {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, styles[tone], { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, backgroundColor: colors.border },
  fill: { height: "100%" },
  accent: { backgroundColor: colors.accent },
  route: { backgroundColor: colors.routeText },
}));
