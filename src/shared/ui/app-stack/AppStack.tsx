import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTheme } from "@/theme/useTheme";

/** The stack navigator of every flow. Screens draw their own header. */
export const AppStack = ({ children }: { children?: ReactNode }) => {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // From iOS 26, a drag anywhere goes back, which competes with maps and carousels.
        fullScreenGestureEnabled: false,
      }}
    >
      {children}
    </Stack>
  );
};
