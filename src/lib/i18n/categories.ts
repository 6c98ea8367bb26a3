import { common } from "@/lib/i18n/locales/en/common";

const listKeys = <Names extends object>(names: Names) => Object.keys(names) as (keyof Names)[];

/** Translate a slug with t(`common.styles.${slug}`), and likewise for themes and visibility. */
export const STYLES = listKeys(common.styles);
export const THEMES = listKeys(common.themes);
export const VISIBILITIES = listKeys(common.visibility);
