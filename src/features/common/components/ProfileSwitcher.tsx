import { useState } from "react";
import { themedStyles } from "../../../hooks/themedStyles";
import { useActiveProfile } from "../../../hooks/useLibrary";
import { RADIUS, SPACE, TEXT_SCALE } from "../../../theme";
import { DownIcon, Icon, Text, Touchable } from "../../../ui";
import { ProfileMenu } from "./ProfileMenu";

export function ProfileSwitcher() {
  const styles = useStyles();
  const profile = useActiveProfile();
  const [open, setOpen] = useState(false);
  if (!profile) return null;
  return (
    <>
      <Touchable
        aria-label={`${profile.label}, switch profile`}
        onPress={() => setOpen(true)}
        style={styles.pill}
      >
        <Text variant="label" color="onHero" numberOfLines={1} style={styles.name}>
          {profile.label}
        </Text>
        <Icon icon={DownIcon} color="onHero" size={18} />
      </Touchable>
      {open && <ProfileMenu activeId={profile.id} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.tight,
    paddingLeft: SPACE.card,
    paddingRight: SPACE.gap,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroInset,
  },
  name: { maxWidth: 110 * TEXT_SCALE },
}));
