import type { TFunction } from "i18next";
import type { SearchTab, StyleSlug, ThemeSlug } from "@/shared/filters/filters";

/** What a search looks for, apart from its filters. */
export type SearchSubject =
  | { kind: "text"; value: string; tab: SearchTab }
  | { kind: "tag" | "artist_name"; value: string }
  | { kind: "style"; value: StyleSlug }
  | { kind: "theme"; value: ThemeSlug };

export const formatSubject = (subject: SearchSubject, t: TFunction): string => {
  switch (subject.kind) {
    case "tag":
      return `#${subject.value}`;
    case "style":
      return t(`common.styles.${subject.value}`);
    case "theme":
      return t(`common.themes.${subject.value}`);
    default:
      return subject.value;
  }
};
