/**
 * A cloud in memory. Like a key-value store it keeps whichever version of a record came last,
 * however old, and its cursor counts arrivals, not time.
 */
export function createFakeSyncStore() {
  const slots = new Map();
  let arrivals = 0;

  function failIfTold(call) {
    if (fake.failing === true || fake.failing === call) throw new Error(`${call} failed`);
  }

  const fake = {
    signedIn: true,
    /** True, or the one call that fails. "reply" stores a push and then loses the answer. */
    failing: false,
    status: async () => (fake.signedIn ? "available" : "no_account"),
    async push(records) {
      failIfTold("push");
      for (const entry of records) {
        slots.set(`${entry.collection}/${entry.record.id}`, {
          arrival: ++arrivals,
          text: JSON.stringify(entry),
        });
      }
      failIfTold("reply");
    },
    async pull(since) {
      failIfTold("pull");
      const records = [...slots.values()]
        .filter(({ arrival }) => arrival > Number(since))
        .sort((a, b) => a.arrival - b.arrival)
        .map(({ text }) => JSON.parse(text));
      return { records, cursor: String(arrivals) };
    },
  };
  return fake;
}
