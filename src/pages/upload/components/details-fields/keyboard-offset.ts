import { controlHeight, minimumTouchSize, spacing } from "@/theme/scales";

const FOOTER_HEIGHT = controlHeight.regular + 2 * spacing.md;
const SUGGESTION_HEIGHT = minimumTouchSize + spacing.sm;

/** The `bottomOffset` that keeps two suggestions visible below the focused artist or tags field. */
export const DETAILS_KEYBOARD_OFFSET = FOOTER_HEIGHT + 2 * SUGGESTION_HEIGHT;
