import { StyleSheet, type TextStyle } from "react-native";
import { fontFamilies } from "@/theme/fonts";

const createHeadingStyle = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: fontFamilies.heading,
  fontSize,
  lineHeight,
  textTransform: "uppercase",
});

export const typography = StyleSheet.create({
  display: createHeadingStyle(40, 44),
  title: createHeadingStyle(28, 32),
  heading: createHeadingStyle(24, 28),
  subheading: createHeadingStyle(18, 22),
  itemTitle: createHeadingStyle(14, 18),
  figure: { fontFamily: fontFamilies.heading, fontSize: 20, lineHeight: 24 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
});

export type TextVariant = keyof typeof typography;
