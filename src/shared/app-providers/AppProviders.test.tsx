import { advanceTime } from "@dev/testing/async-utils";
import { renderApp } from "@dev/testing/render";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { showShareMenu } from "@/shared/ui/share-menu/share-menu";
import { showToast } from "@/shared/ui/toast/toast-store";
import { setThemeMode } from "@/theme/theme-store";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const openDialog = <Result,>(show: () => Promise<Result>) => {
  let result: Promise<Result> | undefined;
  act(() => {
    result = show();
  });
  return result;
};

const confirmDeletion = () => confirmAction({ title: "Delete it?", confirmLabel: "Delete" });

beforeEach(() => renderApp("/"));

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

it("offers a mural or a route from the tab bar", () => {
  fireEvent.press(screen.getByRole("button", { name: "Add" }));

  expect(screen.getAllByRole("button", { name: /^(Mural|Route)\b/ })).toHaveLength(2);
});

it("hides a toast after its duration", async () => {
  act(() => showToast("Saved to favourites"));

  await advanceTime(4000);

  expect(screen.queryByText("Saved to favourites")).toBeNull();
});

it("applies the chosen theme", async () => {
  await act(async () => setThemeMode("dark"));

  expect(screen.getByText("Search")).toHaveStyle({ color: "#928f87" });
});

it("stores the chosen theme", async () => {
  await act(async () => setThemeMode("dark"));

  expect(await AsyncStorage.getItem("theme")).toContain('"mode":"dark"');
});
