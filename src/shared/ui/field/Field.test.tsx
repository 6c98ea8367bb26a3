import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { Field } from "@/shared/ui/field/Field";

it("announces an error only on iOS, which ignores its live region", () => {
  render(<Field error="Enter a title">{null}</Field>);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.OS === "ios" ? [["Enter a title"]] : [],
  );
});
