import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "@/theme/useTheme";

type VerticalFadeProps = { topOpacity: number; bottomOpacity: number };

/** Covers its parent with a gradient of the background colour. */
export const VerticalFade = ({ topOpacity, bottomOpacity }: VerticalFadeProps) => {
  const id = useId();
  const { background } = useTheme().colors;

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={background} stopOpacity={topOpacity} />
          <Stop offset="1" stopColor={background} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
};
