import { useRef, useState } from "react";
import { messageOf } from "../services/errors";

const NOT_SAVED = "Couldn’t save on this device. Check that it has free space, then try again.";

/** Runs work that can fail, such as a save. Presses that come while it runs are ignored. */
export function useTask(failure = NOT_SAVED) {
  const running = useRef(false);
  const [error, setError] = useState<string | null>(null);
  const [isDone, setIsDone] = useState(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setError(null);
    try {
      await work();
      setIsDone(true);
    } catch (cause) {
      setError(messageOf(cause, failure));
    } finally {
      running.current = false;
    }
  }

  return { run, error, isDone };
}
