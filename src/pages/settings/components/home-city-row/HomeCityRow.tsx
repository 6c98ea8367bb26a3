import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CitySearch } from "@/pages/settings/components/home-city-row/CitySearch";
import { type HomeCity, NO_HOME_CITY } from "@/pages/settings/form/home-city";
import { Button } from "@/shared/ui/button/Button";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Sheet } from "@/shared/ui/sheet/Sheet";

type HomeCityRowProps = { cityName: string; onChange: (homeCity: HomeCity) => void };

export const HomeCityRow = ({ cityName, onChange }: HomeCityRowProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("settings.homeCity.label");

  const selectCity = (homeCity: HomeCity) => {
    setIsOpen(false);
    onChange(homeCity);
  };

  return (
    <>
      <ListRow
        label={label}
        value={cityName || t("settings.homeCity.none")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <CitySearch onSelect={selectCity} />
        {cityName ? (
          <Button
            variant="ghost"
            label={t("settings.homeCity.remove", { city: cityName })}
            onPress={() => selectCity(NO_HOME_CITY)}
          />
        ) : null}
      </Sheet>
    </>
  );
};
