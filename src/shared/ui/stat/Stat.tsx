import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize } from "@/theme/scales";

type StatProps = { value: string; label: string; onPress?: () => void };

/** A figure above its label. Stats in a `Row` share its width, and wrap with `shouldWrap`. */
export const Stat = ({ value, label, onPress }: StatProps) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible {...(onPress && { onPress })} style={styles.stat}>
      <Text variant="figure">{value}</Text>
      <Text variant="label">{label}</Text>
    </Container>
  );
};

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, gap: 2, minHeight: minimumTouchSize },
});
