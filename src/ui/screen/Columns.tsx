import type { ReactNode } from "react";
import { useWindowSize } from "../../hooks/useWindowSize";
import { Stack } from "../Layout";

/** Side by side on a desktop, and one after the other on anything narrower. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isDesktop } = useWindowSize();
  return (
    <Stack gap="card" style={{ flexDirection: isDesktop ? "row" : "column" }}>
      <Stack gap="card" fill={isDesktop}>
        {first}
      </Stack>
      <Stack gap="card" fill={isDesktop}>
        {second}
      </Stack>
    </Stack>
  );
}
