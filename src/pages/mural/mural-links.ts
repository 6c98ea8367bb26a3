import { router } from "expo-router";
import type { MuralDetail, Style, Theme } from "@/lib/api/generated/types.gen";

export const openWorks = (
  params: { tag: string } | { style: Style } | { theme: Theme } | { artist_name: string },
): void => router.push({ pathname: "/works", params });

export const openArtistWorks = ({ artist, artist_name }: MuralDetail): void =>
  artist ? router.push(`/u/${artist.handle}`) : openWorks({ artist_name });

export const openComments = (muralId: string): void => router.push(`/m/${muralId}/comments`);
