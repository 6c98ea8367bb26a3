import { pressButton } from "@dev/testing/interactions";
import { renderWithProviders } from "@dev/testing/render";
import { screen } from "@testing-library/react-native";
import { DateField } from "@/shared/ui/date-field/DateField";

const openEmptyField = async (maximumDate?: string) => {
  jest.useFakeTimers({ now: new Date(2026, 2, 25, 23, 30) });
  const onChange = jest.fn();
  await renderWithProviders(
    <DateField label="Painted" value={null} maximumDate={maximumDate} onChange={onChange} />,
  );
  await pressButton(/Painted/);
  return onChange;
};

it("selects the local date with Today", async () => {
  const onChange = await openEmptyField();

  await pressButton("Today");

  expect(onChange).toHaveBeenCalledWith("2026-03-25");
});

it("omits Today when it is after maximumDate", async () => {
  await openEmptyField("2026-03-24");

  expect(screen.queryByText("Today")).toBeNull();
});
