import { renderWithProviders } from "@dev/testing/render";
import { screen } from "@testing-library/react-native";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Stat } from "@/shared/ui/stat/Stat";
import { Tabs } from "@/shared/ui/tabs/Tabs";
import { minimumTouchSize } from "@/theme/scales";

// The screenshots measure every other control, but a browser has no hitSlop.
it.each(
  Object.entries({
    Button: <Button isCompact label="Label" />,
    Chip: <Chip label="Label" onPress={jest.fn()} />,
    IconButton: <IconButton isCompact icon={X} label="Label" />,
  }),
)("extends a compact %s to the minimum touch size", async (_name, control) => {
  await renderWithProviders(control);

  const { hitSlop, style } = screen.getByRole("button").props;
  const { height, minHeight = height } = StyleSheet.flatten(style);
  expect(minHeight + 2 * hitSlop).toBeGreaterThanOrEqual(minimumTouchSize);
});

it.each(
  Object.entries({
    Button: <Button isFlexible label="Label" />,
    Stat: <Stat value="1" label="Label" />,
    Tabs: <Tabs options={[{ value: "a", label: "Label" }]} value="a" onChange={jest.fn()} />,
  }),
)("lets the label of %s double in size", async (_name, control) => {
  await renderWithProviders(control);

  expect(screen.getByText("Label")).toHaveProp("maxFontSizeMultiplier", 2);
});
