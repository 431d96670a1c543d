import { useEffect, type ComponentType } from "react";
import { create } from "zustand";
import { Button, Screen, Text } from "../ui";

type SecondaryScreens = typeof import("./secondaryScreens");

interface ChunkState {
  screens: SecondaryScreens | null;
  hasFailed: boolean;
}

// React.lazy would suspend even for a preloaded chunk, and cannot retry a failed request.
const useChunkStore = create<ChunkState>(() => ({ screens: null, hasFailed: false }));

export function preloadSecondaryScreens(): void {
  if (useChunkStore.getState().screens) return;
  import("./secondaryScreens").then(
    (screens) => useChunkStore.setState({ screens, hasFailed: false }),
    () => useChunkStore.setState({ hasFailed: true }),
  );
}

function ChunkErrorScreen() {
  return (
    <Screen
      title="Couldn’t load this screen"
      footer={<Button label="Retry" onPress={preloadSecondaryScreens} />}
    >
      <Text>
        Saltmark hadn’t finished downloading. Check your connection and try again. After that it
        works offline.
      </Text>
    </Screen>
  );
}

export function getSecondaryScreen(name: keyof SecondaryScreens) {
  return function SecondaryScreen(props: object) {
    const { screens, hasFailed } = useChunkStore();
    useEffect(preloadSecondaryScreens, []);
    if (!screens) return hasFailed ? <ChunkErrorScreen /> : null;
    const LoadedScreen = screens[name] as ComponentType<object>;
    return <LoadedScreen {...props} />;
  };
}
