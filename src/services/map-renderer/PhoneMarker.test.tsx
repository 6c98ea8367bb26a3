import { Marker } from "@maplibre/maplibre-react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import { PhoneMarker } from "@/services/map-renderer/PhoneMarker";

const getIsSelected = (): boolean => screen.UNSAFE_getByType(Marker).props.selected;

it("clears the selection that iOS makes on a press", () => {
  jest.useFakeTimers();
  render(
    <PhoneMarker lngLat={[2.19, 41.4]} label="Koi" anchor="bottom" zIndex={1} onPress={() => {}}>
      <View />
    </PhoneMarker>,
  );

  fireEvent.press(screen.getByRole("button", { name: "Koi" }));
  const isSelectedOnPress = getIsSelected();
  act(() => jest.runOnlyPendingTimers());

  expect([isSelectedOnPress, getIsSelected()]).toEqual([Platform.OS === "ios", false]);
});
