import { flushTasks } from "@dev/testing/async-utils";
import { fireEvent, screen } from "@testing-library/react-native";

/** Presses a control, and lets the work that it starts finish. */
export const pressControl = async (name: string | RegExp, role = "button"): Promise<void> => {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushTasks();
};

export const pressButton = (name: string | RegExp): Promise<void> => pressControl(name);

export const typeText = async (label: string, text: string): Promise<void> => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushTasks();
};
