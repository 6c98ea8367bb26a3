import { fakeApi } from "@dev/testing/data-layer";
import { buildMural } from "@dev/testing/factories";
import { renderApp } from "@dev/testing/render";
import { screen } from "@testing-library/react-native";

it("shows the mural", async () => {
  const mural = buildMural({ description: "Painted over nine days." });
  fakeApi.on("GET /murals/:id", mural);
  await renderApp(`/m/${mural.id}`);
  expect(await screen.findByText("Painted over nine days.")).toBeOnTheScreen();
});
