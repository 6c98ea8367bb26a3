import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";
import { openWorks, type WorksSubject } from "@/pages/search/works-link";
import { formatSubject } from "@/shared/filters/search-subject";
import { Chip } from "@/shared/ui/chip/Chip";
import { Row } from "@/shared/ui/row/Row";
import { screenMargin } from "@/theme/scales";

/** A section of styles or themes. Each chip opens its works. */
export const CategoryChips = ({ title, subjects }: { title: string; subjects: WorksSubject[] }) => {
  const { t } = useTranslation();

  if (subjects.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <Row shouldWrap style={styles.chips}>
        {subjects.map((subject) => (
          <Chip
            key={subject.value}
            label={formatSubject(subject, t)}
            onPress={() => openWorks(subject)}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ chips: { paddingHorizontal: screenMargin } });
