import { useTranslation } from "react-i18next";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { UploaderLine } from "@/pages/mural/components/mural-about/UploaderLine";
import { openWorks } from "@/pages/mural/mural-links";
import { Chip } from "@/shared/ui/chip/Chip";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

/** The description, the categories and tags, and who added the mural. */
export const MuralAbout = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const { style, theme, tags, description } = mural;
  const chips = [
    style !== "other" && { label: t(`common.styles.${style}`), subject: { style } },
    theme !== "other" && { label: t(`common.themes.${theme}`), subject: { theme } },
    ...tags.map(({ name }) => ({ label: `#${name}`, subject: { tag: name } })),
  ].filter((chip) => !!chip);

  return (
    <>
      {description ? (
        <Text selectable color="textSecondary">
          {description}
        </Text>
      ) : null}
      {chips.length > 0 && (
        <Row shouldWrap>
          {chips.map(({ label, subject }) => (
            <Chip key={label} label={label} onPress={() => openWorks(subject)} />
          ))}
        </Row>
      )}
      <UploaderLine mural={mural} />
    </>
  );
};
