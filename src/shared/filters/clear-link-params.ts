import { router } from "expo-router";

/**
 * Removes `names` from the focused screen's parameters, so that the same link works again. The
 * call is deferred, because a navigator discards an update made in the commit that mounts it.
 */
export const clearLinkParams = (names: string[]): void =>
  void Promise.resolve().then(() =>
    router.setParams(Object.fromEntries(names.map((name) => [name, undefined]))),
  );
