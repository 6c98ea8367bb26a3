import { renderWithProviders } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError, type AxiosResponse } from "axios";
import { PagedList, type PagedQuery } from "@/shared/ui/paged-list/PagedList";
import { Text } from "@/shared/ui/text/Text";

const createHttpError = (status?: number) =>
  new AxiosError(
    "Request failed",
    undefined,
    undefined,
    undefined,
    status ? ({ status } as AxiosResponse) : undefined,
  );

const renderList = async (overrides: Partial<PagedQuery<string>>) => {
  const query: PagedQuery<string> = {
    data: undefined,
    error: null,
    fetchStatus: "idle",
    hasNextPage: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...overrides,
  };
  await renderWithProviders(
    <PagedList
      query={query}
      empty={<Text>No rows</Text>}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
  );
  return query;
};

it("shows a skeleton while the first page loads", async () => {
  await renderList({ fetchStatus: "fetching" });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows the empty state for a page without rows", async () => {
  await renderList({ data: { pages: [{ results: [] }] } });

  expect(screen.getByText("No rows")).toBeOnTheScreen();
});

it.each([
  [404, "Not available"],
  [500, "This didn’t load"],
  [undefined, "No connection"],
])("explains a failure with status %s as %s", async (status, title) => {
  await renderList({ error: createHttpError(status) });

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

it("keeps the loaded rows and retries a failed next page", async () => {
  const query = await renderList({
    data: { pages: [{ results: ["Koi"] }] },
    error: createHttpError(500),
    isFetchNextPageError: true,
  });

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Koi")).toBeOnTheScreen();
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
