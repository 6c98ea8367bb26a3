import { renderApp } from "@dev/testing/render";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { showShareMenu } from "@/shared/ui/share-menu/share-menu";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const openDialog = <Result,>(show: () => Promise<Result>) => {
  let result: Promise<Result> | undefined;
  act(() => {
    result = show();
  });
  return result;
};

const confirmDeletion = () => confirmAction({ title: "Delete it?", confirmLabel: "Delete" });

beforeEach(() => renderApp("/unknown"));

it.each([
  ["Delete", true],
  ["Cancel", false],
])("resolves a confirmation answered with %s to %s", async (name, expected) => {
  const result = openDialog(confirmDeletion);

  fireEvent.press(screen.getByRole("button", { name }));

  expect(await result).toBe(expected);
  expect(screen.queryByText("Delete it?")).toBeNull();
});

it("declines a confirmation that another dialog replaces", async () => {
  const result = openDialog(confirmDeletion);

  openDialog(confirmDeletion);

  expect(await result).toBe(false);
});

it("copies a link from the share menu", async () => {
  openDialog(() => showShareMenu({ title: "Koi", url: "https://murada.test/m/1" }));

  fireEvent.press(screen.getByRole("button", { name: "Copy link" }));

  expect(await screen.findByText("Link copied")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith("https://murada.test/m/1");
});
