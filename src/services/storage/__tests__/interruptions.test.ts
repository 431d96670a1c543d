import * as fc from "fast-check";
import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import { SEED } from "../../../../test/fixtures/arbitraries";
import { aim, anyOperation, modelOf } from "../../../../test/fixtures/operations";
import { createRepository } from "../repository";

const anyScript = fc.array(
  fc.oneof({ arbitrary: anyOperation, weight: 12 }, fc.constant("erase")),
  {
    minLength: 6,
    maxLength: 12,
  },
);

const reopened = async (storage) => modelOf((await createRepository(storage).load()).library);

/** Fails write number `at`. A device that has stopped fails every later write too. */
function breakAt(storage, at, stops) {
  const fault = { writes: 0, struck: false };
  storage.beforeWrite = () => {
    fault.writes += 1;
    if (fault.writes !== at && !(stops && fault.struck)) return;
    fault.struck = true;
    throw new Error("Storage failed");
  };
  return fault;
}

/** Returns whether the script was long enough to meet the fault. */
async function runScript(script, at, stops) {
  const storage = createFakeStorage();
  const fault = breakAt(storage, at, stops);
  let repository = createRepository(storage);
  let model = {};

  for (const [n, operation] of script.entries()) {
    const { change, after } =
      operation === "erase" ? { after: () => ({}) } : aim(operation, model, n);
    const struckBefore = fault.struck;
    const acknowledged = await (change ? repository.update(change) : repository.erase()).then(
      () => true,
      () => false,
    );
    const struckNow = fault.struck && !struckBefore;
    expect(acknowledged || struckNow).toBe(true);

    if (struckNow && stops) {
      // The first restart stops too, in the middle of recovering.
      breakAt(storage, 2, true);
      await reopened(storage).catch(() => {});
      storage.beforeWrite = () => {};
      repository = createRepository(storage);
    }

    const found = await reopened(createFakeStorage(storage.values));
    expect(acknowledged ? [after()] : [model, after()]).toContainEqual(found);
    if (!acknowledged && change) expect(found).toEqual(model);
    model = found;
  }
  return fault.struck;
}

test.each([
  ["fails", false],
  ["stops", true],
])(
  "when storage %s at each write in turn, every acknowledged save survives and nothing is half done",
  async (_, stops) => {
    const survives = async (script) => {
      let at = 1;
      while (await runScript(script, at, stops)) at += 1;
      expect(at).toBeGreaterThan(script.length);
    };
    await fc.assert(fc.asyncProperty(anyScript, survives), { seed: SEED, numRuns: 30 });
  },
);
