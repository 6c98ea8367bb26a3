export type SystemSettings = {
  /** Opens the system page that lists this app's permissions. */
  openAppSettings: () => Promise<void>;
  /** Opens the page with the device's location switch, or the nearest one that the system allows. */
  openLocationSettings: () => Promise<void>;
};
