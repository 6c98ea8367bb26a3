import { fakeApi, signIn } from "@dev/testing/data-layer";
import { buildMural, buildPage, buildRoute } from "@dev/testing/factories";
import { pressButton } from "@dev/testing/interactions";
import { openPath } from "@dev/testing/render";
import { buildStops } from "@dev/testing/routes";
import { screen } from "@testing-library/react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { createDraft, draftRecord } from "@/pages/route/draft/route-draft";

const [KOI, FOX, OWL] = buildStops("Koi", "Fox", "Owl");
const route = buildRoute({ title: "Walls", stops: [KOI, FOX], can_edit: true });

const openChoices = (mural: MuralSummary) => {
  fakeApi.on(`GET /murals/${mural.id}`, buildMural(mural));
  fakeApi.on("GET /me/routes", buildPage([route]));
  fakeApi.on("GET /routes/:id", route);
  fakeApi.on("PUT /routes/:id/stops/:muralId", route);
  return openPath(`/add-to-route?mural_id=${mural.id}`);
};

beforeEach(() => signIn());

it("appends the mural to an existing route", async () => {
  await openChoices(OWL);

  await pressButton(/^Walls/);

  expect(fakeApi.getRequests(`PUT /routes/${route.id}/stops/${OWL.id}`)).toHaveLength(1);
});

it("refuses a repeated stop", async () => {
  await openChoices(FOX);

  await pressButton(/^Walls/);

  expect(screen.getByText(/already a stop on this route/)).toBeOnTheScreen();
});

it("appends the mural to the draft", async () => {
  await draftRecord.write(createDraft([KOI]));
  await openChoices(OWL);

  await pressButton("Your draft · 1 stop");

  expect((await draftRecord.read())?.stops).toMatchObject([{ id: KOI.id }, { id: OWL.id }]);
});
