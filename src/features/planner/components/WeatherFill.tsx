import { openLocationSettings } from "../../../services/weather/locationPermission";
import { Button, Notice, Stack, WeatherIcon } from "../../../ui";
import { formatClock } from "../../../utils/dates";
import type { WeatherState } from "../hooks/plannerState";

const LOCATION_OFF = "Location off – enter conditions manually";

function WeatherNotice({ weather }: { weather: WeatherState }) {
  switch (weather.status) {
    case "manual":
      return null;
    case "waiting":
      return <Notice live title="Looking up the weather…" />;
    case "found":
      return (
        <Notice
          live
          tone="good"
          title={`from weather, fetched ${formatClock(weather.fetchedAt)}`}
        />
      );
    case "unavailable":
      return (
        <Notice
          live
          tone="caution"
          title="Weather unavailable"
          text="Enter the conditions yourself."
        />
      );
    case "denied":
      return openLocationSettings ? (
        <Notice live tone="caution" title={LOCATION_OFF}>
          <Button kind="secondary" label="Open settings" onPress={openLocationSettings} />
        </Notice>
      ) : (
        <Notice
          live
          tone="caution"
          title={LOCATION_OFF}
          text="To allow it, open this site’s settings from the icon beside the address bar."
        />
      );
  }
}

export function WeatherFill({ weather, onPress }: { weather: WeatherState; onPress(): void }) {
  return (
    <Stack gap="small">
      <Button
        kind="secondary"
        icon={WeatherIcon}
        label="Use my location weather"
        onPress={onPress}
      />
      <WeatherNotice weather={weather} />
    </Stack>
  );
}
