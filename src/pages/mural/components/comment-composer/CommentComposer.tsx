import Check from "lucide-react-native/icons/check";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MAX_COMMENT_LENGTH } from "@/pages/mural/comments/comment-rules";
import {
  type CommentComposerProps,
  useCommentComposer,
} from "@/pages/mural/components/comment-composer/useCommentComposer";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Section } from "@/shared/ui/section/Section";
import { TextField } from "@/shared/ui/text-field/TextField";
import { minimumTouchSize } from "@/theme/scales";

const COUNTER_THRESHOLD = 400;

/** Give it the edited comment's id as its `key`, so that an edit starts with the field focused. */
export const CommentComposer = (props: CommentComposerProps) => {
  const { t } = useTranslation();
  const { body, length, error, changeBody, submitComment, cancelEdit } = useCommentComposer(props);
  const isEditing = props.editedComment !== undefined;
  const label = t(isEditing ? "mural.comments.editLabel" : "mural.comments.addLabel");

  const field = (
    <TextField
      multiline
      isLabelHidden
      numberOfLines={body.length > 0 ? undefined : 1}
      autoFocus={isEditing}
      label={label}
      placeholder={label}
      value={body}
      error={error}
      hint={length >= COUNTER_THRESHOLD ? `${length} / ${MAX_COMMENT_LENGTH}` : undefined}
      onChangeText={changeBody}
      style={styles.input}
      trailing={
        <IconButton
          variant="plain"
          icon={isEditing ? Check : SendHorizontal}
          color={length > 0 ? "accentText" : "textTertiary"}
          label={t(isEditing ? "mural.comments.saveEdit" : "mural.comments.send")}
          onPress={submitComment}
          style={styles.submitButton}
        />
      }
    />
  );

  return isEditing ? (
    <Section title={label} action={{ label: t("common.cancel"), onPress: cancelEdit }}>
      {field}
    </Section>
  ) : (
    field
  );
};

const styles = StyleSheet.create({
  input: { minHeight: minimumTouchSize, maxHeight: 128 },
  submitButton: { alignSelf: "flex-end" },
});
