import { STYLES, THEMES } from "@/lib/i18n/categories";
import { i18n } from "@/lib/i18n/i18n";
import { LANGUAGES } from "@/lib/i18n/languages";
import { normalizeSearchText } from "@/lib/text/normalize-search-text";

/** Whether every word of `query` starts a word of one of `names`. */
const getIsMatch = (query: string, names: string[]): boolean => {
  const words = normalizeSearchText(names.join(" ")).split(" ");
  return normalizeSearchText(query)
    .split(" ")
    .every((prefix) => words.some((word) => word.startsWith(prefix)));
};

const translators = LANGUAGES.map((language) => i18n.getFixedT(language));

/** The styles and themes whose name matches `query` in any of the app's languages. */
export const matchCategories = (query: string) => ({
  styles: STYLES.filter(
    (slug) =>
      slug !== "other" &&
      getIsMatch(
        query,
        translators.map((t) => t(`common.styles.${slug}`)),
      ),
  ),
  themes: THEMES.filter(
    (slug) =>
      slug !== "other" &&
      getIsMatch(
        query,
        translators.map((t) => t(`common.themes.${slug}`)),
      ),
  ),
});
