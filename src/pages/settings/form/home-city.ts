import type { Me } from "@/lib/api/generated/types.gen";

export type HomeCity = Pick<Me, "home_city" | "home_lat" | "home_lng">;

export const NO_HOME_CITY: HomeCity = { home_city: "", home_lat: null, home_lng: null };
