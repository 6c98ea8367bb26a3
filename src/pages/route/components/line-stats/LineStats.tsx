import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import type { WalkingLine } from "@/lib/geo/walking-line";
import { useFormatters } from "@/lib/i18n/formatters";
import { Row } from "@/shared/ui/row/Row";
import { Stat } from "@/shared/ui/stat/Stat";

type LineStatsProps = {
  line: WalkingLine;
  /** A third figure, or an action. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const NO_VALUE = "–";

export const LineStats = ({ line, children, style }: LineStatsProps) => {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const hasLegs = line.legs.length > 0;

  return (
    <Row shouldWrap style={style}>
      <Stat
        value={hasLegs ? formatDistance(line.distance_m) : NO_VALUE}
        label={t("common.distance")}
      />
      <Stat
        value={hasLegs ? formatDuration(line.duration_s) : NO_VALUE}
        label={t("route.stats.walking")}
      />
      {children}
    </Row>
  );
};
