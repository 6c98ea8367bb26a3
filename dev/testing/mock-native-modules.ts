import "@dev/testing/mock-maplibre";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
// On Android the picker is a system dialog, whose native module is required at import.
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => {
  const getLocales = jest.fn(() => [{ languageCode: "en" }]);
  return { getLocales, useLocales: getLocales };
});
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async () => ({ remove: () => {} })),
}));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// The test renderer has no layout, and FlashList renders no rows in a viewport of size 0.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 80 }),
  };
});

// jest-expo's stubs of these functions return nothing.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: async (algorithm: string, text: string) =>
    require("node:crypto").createHash(algorithm).update(text).digest("hex"),
  getRandomValues: require("node:crypto").randomFillSync,
  randomUUID: require("node:crypto").randomUUID,
}));
