import { fakeApi } from "@dev/testing/data-layer";
import { CENTER, fox, koi, openMap, servePins, showRegion } from "@dev/testing/map-screen";
import { Profiler as MockProfiler } from "react";

const mockRenderedTitles = new Set<string>();

jest.mock("@/pages/map/components/strip/StripCard", () => {
  const { StripCard } = jest.requireActual("@/pages/map/components/strip/StripCard");
  return {
    StripCard: (props: { title: string }) => (
      <MockProfiler id={props.title} onRender={(title) => mockRenderedTitles.add(title)}>
        <StripCard {...props} />
      </MockProfiler>
    ),
  };
});

it("renders only the card whose mural differs in the response to a pan", async () => {
  servePins([koi, fox]);
  await openMap();
  const renamedFox = { ...fox, properties: { ...fox.properties, title: "Red fox" } };
  servePins(JSON.parse(JSON.stringify([renamedFox, koi])));
  mockRenderedTitles.clear();

  await showRegion({ ...CENTER, lng: CENTER.lng + 0.0019 });

  expect(fakeApi.getRequests("GET /murals/pins")).toHaveLength(2);
  expect([...mockRenderedTitles]).toEqual(["Red fox"]);
});
