import type { Services } from "@/services/types";

let providedServices: Services | undefined;

export const provideServices = (services: Services): void => {
  providedServices = services;
};

/** Usable in components and plain modules alike, but not at import time. */
export const getServices = (): Services => {
  if (!providedServices) {
    throw new Error("getServices() was called before registerApp(services).");
  }
  return providedServices;
};
