import { NativeModules } from "react-native";

// The JavaScript components are the real ones; only their native modules are replaced.
const MODULE_NAMES = [
  "Camera",
  "GeoJSONSource",
  "Images",
  "Location",
  "Log",
  "MapView",
  "Network",
  "Offline",
  "StaticMap",
  "TransformRequest",
  "VectorSource",
];

for (const name of MODULE_NAMES) NativeModules[`MLRN${name}Module`] = {};

NativeModules.MLRNCameraModule.setStop = jest.fn();
NativeModules.MLRNLogModule.onLog = () => ({ remove: () => {} });
