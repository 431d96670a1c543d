import { aSweatTest } from "../../../test/fixtures/records";
import {
  compareWithAthletes,
  massLostPct,
  scaleErrorLph,
  sweatTestDoubts,
  sweatTestFault,
  sweatTestRate,
} from "..";

test.each([
  [{ preKg: 70, postKg: 69, fluidL: 0.5, urineL: 0, durationMin: 60 }, 1.5],
  [{ preKg: 70.1, postKg: 68.4, fluidL: 0.3, urineL: 0, durationMin: 60 }, 2],
  [{ preKg: 70, postKg: 68.5, fluidL: 0.6, urineL: 0.3, durationMin: 90 }, 1.2],
])("%j is exactly %d L/h", (test, rateLph) => {
  expect(sweatTestRate(test)).toBe(rateLph);
});

test.each([
  [{}, null],
  [{ postKg: 70.2 }, null],
  [{ postKg: 65.5 }, null],
  [{ postKg: 65.4 }, "too_fast"],
  [{ postKg: 70.5 }, "no_loss"],
  [{ postKg: 70.6 }, "gained_weight"],
  [{ urineL: 1.5 }, "urine_exceeds_loss"],
])("the fault in %j is %s", (entries, fault) => {
  expect(sweatTestFault(aSweatTest(entries))).toBe(fault);
});

test.each([
  [{ postKg: 70.2 }, []],
  [{ postKg: 70.3 }, ["low_rate"]],
  [{ postKg: 67.5 }, []],
  [{ postKg: 67.4 }, ["high_rate"]],
  [{ durationMin: 45 }, []],
  [{ durationMin: 44 }, ["short_run"]],
  [{ durationMin: 180 }, []],
  [{ durationMin: 181 }, ["long_run"]],
])("the doubts about %j are %j", (entries, doubts) => {
  expect(sweatTestDoubts(aSweatTest(entries))).toEqual(doubts);
});

test("a summary's figures", () => {
  const test = aSweatTest({ preKg: 80, postKg: 78, durationMin: 120 });
  expect(massLostPct(test)).toBe(2.5);
  expect(scaleErrorLph(test)).toBe(0.05);
  expect([0.7, 0.71, 1.85, 1.86].map(compareWithAthletes)).toEqual([
    "lower",
    "typical",
    "typical",
    "higher",
  ]);
});
