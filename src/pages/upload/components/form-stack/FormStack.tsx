import { Stack } from "expo-router";
import { useTheme } from "@/theme/useTheme";

/** The navigator for screens that share one form. */
export const FormStack = () => {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
};
