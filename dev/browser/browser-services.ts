import { BrowserDatePicker } from "@dev/browser/BrowserDatePicker";
import { browserShareSheet } from "@dev/browser/browser-share-sheet";
import { browserSystemSettings } from "@dev/browser/browser-system-settings";
import type { Services } from "@/services/types";

/** Replacements for the phone services whose native modules a browser lacks. */
export const browserServices = {
  DatePicker: BrowserDatePicker,
  shareSheet: browserShareSheet,
  systemSettings: browserSystemSettings,
} satisfies Partial<Services>;
