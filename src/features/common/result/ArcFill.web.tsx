import { lazy, Suspense } from "react";
import { Path } from "react-native-svg";
import { Deferred } from "../../../ui";
import { ARC, type ArcFillProps } from "./gaugeArc";

const StillArc = (props: ArcFillProps) => <Path {...ARC} {...props} />;

// Reanimated is a third of the web app, so it loads after the figure is on screen.
// If it can't be fetched, the arc is drawn without its sweep.
const LazyArc = lazy(() =>
  import("./SweepingArc").then(
    ({ SweepingArc }) => ({ default: SweepingArc }),
    () => ({ default: StillArc }),
  ),
);

export function ArcFill(props: ArcFillProps) {
  return (
    <Deferred>
      <Suspense>
        <LazyArc {...props} />
      </Suspense>
    </Deferred>
  );
}
