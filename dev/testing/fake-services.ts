import { createDataFakes } from "@dev/testing/data-layer";
import { phoneCompass } from "@/services/compass/phone-compass";
import { PhoneDatePicker } from "@/services/date-picker/PhoneDatePicker";
import { phoneMapRenderer } from "@/services/map-renderer/phone-map-renderer";
import type { Services } from "@/services/types";

/** Every test starts with a new set; read it with `getServices()`. */
export const createFakeServices = (): Services => ({
  ...createDataFakes(),
  DatePicker: PhoneDatePicker,
  mapRenderer: phoneMapRenderer,
  compass: phoneCompass,
  shareSheet: {
    shareLink: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    shareRemoteFile: jest.fn(async () => {}),
  },
  crashReporter: { start: jest.fn(), recordError: jest.fn() },
  signInProviders: [],
  systemSettings: { openAppSettings: jest.fn(), openLocationSettings: jest.fn() },
});
