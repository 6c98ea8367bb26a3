import { StyleSheet } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import {
  StateIllustration,
  type StateIllustrationProps,
} from "@/shared/ui/states/StateIllustration";
import { Text } from "@/shared/ui/text/Text";
import { spacing } from "@/theme/scales";

export type StateAction = { label: string; onPress: () => void };

type EmptyStateProps = StateIllustrationProps & {
  title: string;
  message?: string;
  action?: StateAction;
  secondaryAction?: StateAction;
};

/** An illustration, a title, one sentence and one action. The other states build on it. */
export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) => (
  <Column gap="lg" align="center" style={styles.state}>
    <StateIllustration icon={icon} tone={tone} />
    <Column gap="sm" style={styles.text}>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
    </Column>
    <Column gap="xs" style={styles.actions}>
      {action && <Button variant={tone === "route" ? "route" : "primary"} {...action} />}
      {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  actions: { minWidth: 180 },
  text: { width: "100%", maxWidth: 320 },
});
