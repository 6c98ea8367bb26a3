import { router } from "expo-router";
import { STYLES, THEMES } from "@/lib/i18n/categories";
import type { SearchSubject } from "@/shared/filters/search-subject";

export type WorksSubject = Exclude<SearchSubject, { kind: "text" }>;

type LinkParameters = Partial<Record<string, string | string[]>>;

export const openWorks = ({ kind, value }: WorksSubject): void =>
  router.push({ pathname: "/works", params: { [kind]: value } });

/** Returns `null` for a link without a subject, or with an unknown style or theme. */
export const parseWorksSubject = (parameters: LinkParameters): WorksSubject | null => {
  const style = STYLES.find((slug) => slug === parameters.style);
  const theme = THEMES.find((slug) => slug === parameters.theme);
  const tag = String(parameters.tag ?? "")
    .trim()
    .replace(/^#+/, "");
  const artistName = String(parameters.artist_name ?? "").trim();

  if (style) return { kind: "style", value: style };
  if (theme) return { kind: "theme", value: theme };
  if (tag) return { kind: "tag", value: tag };
  return artistName ? { kind: "artist_name", value: artistName } : null;
};
