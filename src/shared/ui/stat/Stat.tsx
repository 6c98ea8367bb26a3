import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize } from "@/theme/scales";

type StatProps = { value: string; label: string; onPress?: () => void };

/** A figure above its label. Stats in a `Row` share its width. */
export const Stat = ({ value, label, onPress }: StatProps) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible {...(onPress && { onPress })} style={styles.stat}>
      <Text variant="figure" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Container>
  );
};

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, gap: 2, minHeight: minimumTouchSize },
});
