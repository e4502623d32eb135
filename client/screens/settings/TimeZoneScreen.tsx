import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList } from "react-native";

import { EmptyState } from "../../components/EmptyState";
import { GroupedRow } from "../../components/GroupedRow";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useListProps } from "../../hooks/useListProps";
import { useNow } from "../../hooks/useNow";
import { useTheme } from "../../hooks/useTheme";
import { useToast } from "../../hooks/useToast";
import { formatTime } from "../../lib/dateFormat";
import { matchesSearch } from "../../lib/search";
import {
  formatZoneCity,
  isTimeZoneSupported,
  listTimeZoneOptions,
  type TimeZoneOption,
} from "../../lib/timeZoneOptions";
import type { StackScreenProps } from "../../navigation/routes";
import { getDeviceTimeZone } from "../../services/deviceTimeZone";
import { useSaveSetting } from "./useSaveSetting";

/** The phone's zone, then the account's if it differs, then all others. */
function useTimeZoneOptions(currentZone: string): TimeZoneOption[] {
  const { t } = useTranslation("settings");
  return useMemo(() => {
    const options = listTimeZoneOptions();
    const deviceZone = getDeviceTimeZone();
    const pinnedNames = [...new Set([deviceZone, currentZone])];
    const pinnedOptions = pinnedNames.map((name) => ({
      searchFields: [name],
      ...options.find((option) => option.name === name),
      name,
      city: formatZoneCity(name),
      description: t(name === deviceZone ? "timeZone.phone" : "timeZone.current"),
    }));
    return [...pinnedOptions, ...options.filter(({ name }) => !pinnedNames.includes(name))];
  }, [currentZone, t]);
}

export function TimeZoneScreen({ navigation }: StackScreenProps<"TimeZone">): ReactElement {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const { timeZone } = useCurrentUser();
  const { pendingChange, save } = useSaveSetting();
  const showToast = useToast();
  const listProps = useListProps();
  const now = useNow();
  const [search, setSearch] = useState("");
  const matches = useTimeZoneOptions(timeZone).filter(({ searchFields }) =>
    matchesSearch(search, searchFields),
  );

  function chooseZone(name: string): void {
    save({ timeZone: name }, () => {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: t("timeZone.saved"), tone: "success" });
    });
  }

  function renderOption({ name, city, description }: TimeZoneOption): ReactElement {
    const isSupported = isTimeZoneSupported(name);
    return (
      <ListRow
        title={city}
        subtitle={isSupported ? description : t("timeZone.unsupported")}
        value={isSupported ? formatTime(now, name) : undefined}
        trailing={
          name === pendingChange?.timeZone ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            name === timeZone && <Icon name="check" color="accent" />
          )
        }
        selected={name === timeZone}
        showChevron={false}
        disabled={!isSupported}
        onPress={() => chooseZone(name)}
      />
    );
  }

  return (
    <Screen
      title={t("timeZone.title")}
      leading="back"
      toolbar={
        <SearchField value={search} onChangeText={setSearch} placeholder={t("timeZone.search")} />
      }
      scroll={false}
    >
      <FlatList
        {...listProps}
        data={matches}
        keyExtractor={({ name }) => name}
        keyboardDismissMode="on-drag"
        windowSize={5}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} count={matches.length}>
            {renderOption(item)}
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="search"
            title={t("timeZone.noMatchTitle")}
            message={t("timeZone.noMatchMessage")}
          />
        }
      />
    </Screen>
  );
}
