import { useActiveProfile, useActiveSweatTest, useFormatter } from "../../../hooks/useLibrary";
import { PersonIcon, StatTile, SweatIcon } from "../../../ui";
import { useGoTo } from "../../common/hooks/useGoTo";

export function AthleteTiles({ onOpenTests }: { onOpenTests(): void }) {
  const profile = useActiveProfile();
  const test = useActiveSweatTest();
  const format = useFormatter();
  const goTo = useGoTo();
  if (!profile) return null;
  return (
    <>
      <StatTile
        icon={PersonIcon}
        accent="info"
        label="Edit profile"
        value={format.mass(profile.massKg)}
        onPress={() => goTo.profileEditor(profile.id)}
      />
      <StatTile
        icon={SweatIcon}
        accent={test ? "good" : "caution"}
        label="Sweat tests"
        value={test ? format.sweatRate(test.sweatRateLph) : "None in use"}
        onPress={onOpenTests}
      />
    </>
  );
}
