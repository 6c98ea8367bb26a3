import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { crashlyticsReporter } from "@/services/crash-reporter/crashlytics-reporter";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "instance"),
  recordError: jest.fn(),
}));

const error = new Error("Render failed.");

it("records an error in a configured build", () => {
  (getApps as jest.Mock).mockReturnValue([{}]);

  crashlyticsReporter.recordError(error);

  expect(recordError).toHaveBeenCalledWith("instance", error);
});

it("does not touch Crashlytics in a build without service files", () => {
  jest.mocked(getApps).mockReturnValue([]);

  crashlyticsReporter.start();
  crashlyticsReporter.recordError(error);

  expect(getCrashlytics).not.toHaveBeenCalled();
});
