import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { App } from "../../App";
import { useDraftStore } from "../../src/store/useDraftStore";
import { useLibraryStore } from "../../src/store/useLibraryStore";
import { usePlanStore } from "../../src/store/usePlanStore";
import { useSyncStatusStore } from "../../src/store/useSyncStatusStore";
import { storedValues } from "../fixtures/records";

jest.useFakeTimers();

export const storage = AsyncStorage;

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app with nothing in memory, on whatever storage holds. */
export async function start(services = {}) {
  for (const store of [useLibraryStore, usePlanStore, useDraftStore, useSyncStatusStore]) {
    store.setState(store.getInitialState(), true);
  }
  render(<App {...services} />);
  await wait();
  await wait();
}

/** Starts the app on a device that already holds `data`. */
export function open(data = {}, services = {}) {
  storage.reset(storedValues(data));
  return start(services);
}

export function restart() {
  screen.unmount();
  return start();
}

const startingWith = (words) => new RegExp(`^${words}`);

/** The last match, because a dialog's buttons come after the screen's. */
export const control = (role, name) =>
  screen.getAllByRole(role, { name: startingWith(name) }).at(-1);
export const field = (name) => screen.getByLabelText(startingWith(name));

async function tap(element) {
  fireEvent.press(element);
  await wait();
}

export const press = (name, role = "button") => tap(control(role, name));
export const choose = (group, name) =>
  tap(within(screen.getByLabelText(group)).getByRole("radio", { name: startingWith(name) }));

export async function fill(entries) {
  for (const [name, text] of Object.entries(entries)) fireEvent.changeText(field(name), text);
  await wait();
}

export function expectShown(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}
