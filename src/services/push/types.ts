export type PushMessage = {
  title: string;
  body: string;
  /** The app URL of the target, such as `/m/<id>`. */
  path: string;
  /** True if the user tapped the system notification; false if it arrived in the foreground. */
  isOpened: boolean;
};

export type PushService = {
  /** Returns the provider's token for this device, or null if push is unavailable or denied. */
  getDeviceToken: () => Promise<string | null>;
  /** Starts delivery to `token`, once the server has stored it for the signed-in user. */
  register: (token: string) => Promise<void>;
  /** Returns the unsubscriber. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
};
