import type { ViewStyle } from "react-native";
import { controlHeight, radius } from "@/theme/scales";

/** The shape of a labelled button, without its colours and padding. */
export const buttonLayout = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  minHeight: controlHeight.regular,
  borderRadius: radius.control,
} satisfies ViewStyle;
