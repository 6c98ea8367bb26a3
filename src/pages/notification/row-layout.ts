import { spacing } from "@/theme/scales";

const AVATAR_SIZE = 40;

/** Aligns the buttons below a row with the text beside its avatar. */
export const TEXT_INSET = AVATAR_SIZE + spacing.md;
