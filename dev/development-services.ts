import type { Services } from "@/services/types";

/** Stand-ins shared by the phone development build and the browser preview. */
export const developmentServices = {} satisfies Partial<Services>;
