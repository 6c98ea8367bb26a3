import { signIn } from "@dev/testing/data-layer";
import { pressControl } from "@dev/testing/interactions";
import { renderWithProviders } from "@dev/testing/render";
import { resetSearch } from "@dev/testing/search";
import { runInTimeZone } from "@dev/testing/time-zone";
import DateTimePicker from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { ActiveFilterChips } from "@/shared/filters/active-filter-chips/ActiveFilterChips";
import { FilterButton } from "@/shared/filters/filter-button/FilterButton";
import { buildMuralParameters } from "@/shared/filters/filter-parameters";
import { updateFilters, useFilterStore } from "@/shared/filters/filter-store";
import { FILTER_NAMES, type FilterScope } from "@/shared/filters/filters";

const getParameters = () => buildMuralParameters(useFilterStore.getState().filters, null);

const openSheet = async (scope: FilterScope = "murals") => {
  await renderWithProviders(
    <>
      <FilterButton scope={scope} />
      <ActiveFilterChips names={FILTER_NAMES} />
    </>,
  );
  await pressControl(/^Filters/);
};

const pickDate = async (label: RegExp, date: Date) => {
  await pressControl(label);
  const picker = screen.UNSAFE_getAllByType(DateTimePicker).at(-1);
  act(() => picker?.props.onValueChange({}, date));
};

beforeEach(resetSearch);

it("turns the chosen filters into parameters, and counts them", async () => {
  await openSheet();

  for (const label of ["5 km", "Nearest", "Stencil", "Mosaic", "Animals"])
    await pressControl(label);
  await pressControl("Include gone murals", "switch");

  expect(getParameters()).toEqual({
    distance: 5,
    sort: "nearest",
    style: ["mosaic", "stencil"],
    theme: ["animals"],
    include_gone: true,
  });
  expect(screen.getByLabelText("Filters, 6 active", { includeHiddenElements: true })).toBeTruthy();
});

it("clears only the filters of its scope", async () => {
  updateFilters({ distanceKm: 5, styles: ["mosaic"] });
  await openSheet("routes");

  await pressControl("Clear");

  expect(getParameters()).toEqual({ sort: "newest", style: ["mosaic"] });
});

it("removes one filter through its chip", async () => {
  updateFilters({ styles: ["mosaic", "stencil"] });
  await renderWithProviders(<ActiveFilterChips names={FILTER_NAMES} />);

  await pressControl("Remove filter: Mosaic");

  expect(getParameters().style).toEqual(["stencil"]);
});

it("applies a guest's 'Not seen yet' only after sign-in", async () => {
  await openSheet();
  await pressControl("Not seen yet", "switch");
  expect(getParameters().only_unseen).toBeUndefined();

  await signIn();

  expect(getParameters().only_unseen).toBe(true);
});

it("moves the end of the date range when its start passes it", async () => {
  updateFilters({ dateRange: { from: null, to: "2024-03-01" } });
  await openSheet();

  await pickDate(/^Created from/, new Date(2024, 2, 25, 12));

  expect(getParameters()).toMatchObject({ from: "2024-03-25", to: "2024-03-25" });
});

describe.each([
  ["America/Mexico_City", "2024-03-26T05:30:00Z"],
  ["Pacific/Auckland", "2024-03-24T11:30:00Z"],
])("on a phone in %s", (timeZone, instantOn25March) => {
  runInTimeZone(timeZone);

  it("sends and shows the calendar day that the user picked", async () => {
    await openSheet();

    await pickDate(/^Created from/, new Date(instantOn25March));
    await pickDate(/^Created until/, new Date(instantOn25March));
    await pressControl("Done");

    expect(getParameters()).toMatchObject({ from: "2024-03-25", to: "2024-03-25" });
    expect(screen.getByText("25 Mar 2024")).toBeOnTheScreen();
  });
});
