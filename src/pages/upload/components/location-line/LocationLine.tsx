import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { minimumTouchSize } from "@/theme/scales";

type LocationLineProps = { title: string; detail?: string; trailing?: ReactNode };

export const LocationLine = ({ title, detail, trailing }: LocationLineProps) => (
  <Row style={styles.line}>
    <Icon icon={MapPin} color="accentText" />
    <Column isFlexible accessible aria-live="polite">
      <Text variant="bodyStrong">{title}</Text>
      {detail ? <Text variant="mono">{detail}</Text> : null}
    </Column>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({ line: { minHeight: minimumTouchSize } });
