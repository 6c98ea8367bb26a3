import { fireEvent, screen } from "@testing-library/react-native";
import { Slot } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Text } from "react-native";
import { getServices } from "@/services/provider";
import { RecoveryScreen } from "@/shared/recovery/recovery-screen/RecoveryScreen";

const getLabel = jest.fn<string, []>();
const LabelScreen = () => <Text>{getLabel()}</Text>;

it("reports a render error, and renders the screen again on Retry", () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const error = new Error("Render failed.");
  getLabel.mockImplementation(() => {
    throw error;
  });
  renderRouter({
    _layout: { default: () => <Slot />, ErrorBoundary: RecoveryScreen },
    index: LabelScreen,
  });
  expect(getServices().crashReporter.recordError).toHaveBeenCalledWith(error);

  getLabel.mockReturnValue("Recovered");
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
