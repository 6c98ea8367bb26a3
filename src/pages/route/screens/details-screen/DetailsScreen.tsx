import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { THEMES, VISIBILITIES } from "@/lib/i18n/categories";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import type { DraftSession } from "@/pages/route/draft/draft-store";
import { ROUTE_LIMITS } from "@/pages/route/draft/route-draft";
import { findAudienceError } from "@/pages/route/draft/stop-rules";
import { useWalkingLine } from "@/pages/route/hooks/useWalkingLine";
import { AreasField } from "@/pages/route/screens/details-screen/AreasField";
import { useRouteForm } from "@/pages/route/screens/details-screen/useRouteForm";
import { RouteCover } from "@/shared/cards/route-cover/RouteCover";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { Button } from "@/shared/ui/button/Button";
import { ChipSelect } from "@/shared/ui/chip-select/ChipSelect";
import { Column } from "@/shared/ui/column/Column";
import { Footer } from "@/shared/ui/footer/Footer";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Text } from "@/shared/ui/text/Text";
import { radius } from "@/theme/scales";

export const DetailsScreen = ({ session }: { session: DraftSession }) => {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const { stops, values } = session.draft;
  const { line, isLoading } = useWalkingLine(stops);
  const { control, submit, isSaving } = useRouteForm(session, line);
  const isPublishing = session.mode !== "edit" && values.visibility !== "private";
  useDiscardGuard(session.mode === "walk" && session.isDirty);

  return (
    <Screen>
      <Header title={t("route.form.heading")} />
      <ScrollBody>
        <Column gap="sm">
          <RouteCover
            photos={stops.flatMap((stop) => stop.cover_photo ?? []).slice(0, 3)}
            style={{ height: 88, borderRadius: radius.control }}
          />
          <Text variant="mono" color="routeText">
            {joinDetails(
              t("route.stopCount", { count: stops.length }),
              formatDistance(line.distance_m),
              formatDuration(line.duration_s),
              line.is_approximate && !isLoading && t("route.approximate"),
            )}
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="title"
          rules={{ validate: (title) => title.trim() !== "" || t("route.form.titleRequired") }}
          label={t("common.title")}
          placeholder={t("route.form.titlePlaceholder")}
          maxLength={ROUTE_LIMITS.titleLength}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="visibility"
          rules={{ validate: (visibility) => findAudienceError(stops, visibility) }}
          render={({ field: { value, onChange } }) => (
            <ChipSelect
              label={t("route.form.visibility")}
              hint={t(`route.form.audience.${value}`)}
              error={findAudienceError(stops, value)}
              options={VISIBILITIES.map((slug) => ({
                value: slug,
                label: t(`common.visibility.${slug}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="theme"
          render={({ field: { value, onChange } }) => (
            <ChipSelect
              label={t("common.theme")}
              options={THEMES.map((slug) => ({ value: slug, label: t(`common.themes.${slug}`) }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t("common.description")}
          placeholder={t("route.form.descriptionPlaceholder")}
          maxLength={ROUTE_LIMITS.descriptionLength}
        />
        <AreasField control={control} stops={stops} />
      </ScrollBody>
      <Footer>
        <Button
          variant="primary"
          label={t(isPublishing ? "route.form.publish" : "route.form.save")}
          isLoading={isSaving}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
};
