import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useTheme } from "@/theme/useTheme";

type StepProgressProps = {
  current: number;
  total: number;
  /** Replaces the default "2 / 4". */
  label?: string;
  color?: "accent" | "routeText";
};

export const StepProgress = ({ current, total, label, color = "accent" }: StepProgressProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const steps = Array.from({ length: total }, (_, index) => index + 1);

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label ?? t("common.step", { current, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      gap="md"
      style={styles.flexible}
    >
      <View style={[styles.track, { gap: total > 12 ? 1 : 4 }]}>
        {steps.map((step) => (
          <View
            key={step}
            style={[
              styles.segment,
              { backgroundColor: colors[step <= current ? color : "border"] },
            ]}
          />
        ))}
      </View>
      <Text variant="mono" color="textSecondary">
        {label ?? `${current} / ${total}`}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  track: { flex: 1, flexDirection: "row" },
  segment: { flex: 1, height: 4 },
});
