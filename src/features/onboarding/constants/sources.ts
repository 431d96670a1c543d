import type { Formatter } from "../../../utils/format";

interface Source {
  citation: string;
  doi?: string;
  finding: string;
}

export const sourcesByTopic = (format: Formatter): Record<string, Source[]> => ({
  Fluid: [
    {
      citation: "American College of Sports Medicine, Sawka et al. 2007",
      doi: "10.1249/mss.0b013e31802ca597",
      finding:
        "Lose less than 2% of body mass as water, and drink no more than you sweat. Weighing yourself around a run gives your own rate.",
    },
    {
      citation: "National Athletic Trainers’ Association, McDermott et al. 2017",
      doi: "10.4085/1062-6050-52.9.02",
      finding:
        "Both too little fluid and too much do harm. Test your sweat rate in different weather.",
    },
    {
      citation:
        "Academy of Nutrition and Dietetics, Dietitians of Canada and ACSM, Thomas et al. 2016",
      doi: "10.1249/MSS.0000000000000852",
      finding: `Most athletes do well on ${format.fluidRange(400, 800)}/h (second-hand).`,
    },
    {
      citation: "International Society of Sports Nutrition, Tiller et al. 2019",
      doi: "10.1186/s12970-019-0312-9",
      finding: `Advises ${format.fluidRange(450, 750)}/h for ultramarathons.`,
    },
  ],
  Hyponatremia: [
    {
      citation: "Consensus statement, Hew-Butler et al. 2015",
      doi: "10.1136/bjsports-2015-095004",
      finding: "Going by thirst curbs overdrinking without serious dehydration (second-hand).",
    },
    {
      citation: "Twerenbold et al. 2003",
      doi: "10.1136/bjsm.37.4.300",
      finding: `Of 13 women who drank ${format.litres(1)}/h for 4 h, 46% became mildly hyponatremic even with 680 mg/L of sodium in the drink.`,
    },
    {
      citation: "German Journal of Sports Medicine 2018, number 10",
      finding: "A practical guide that gives the early and the emergency signs of hyponatremia.",
    },
  ],
  "Sweat and sodium": [
    {
      citation: "Baker et al. 2016",
      doi: "10.1080/02640414.2015.1055291",
      finding:
        "Whole-body sweat held 825 ± 239 mg/L of sodium in 506 athletes. It is about 0.57 × a forearm patch’s reading + 254 mg/L.",
    },
    {
      citation: "Baker 2017",
      doi: "10.1007/s40279-017-0691-5",
      finding: `Gives the sweat-test equation, which reads high after 2–3 h. Most rates are ${format.sweatRateRange(0.5, 2)} (second-hand).`,
    },
    {
      citation: "Barnes et al. 2019",
      doi: "10.1080/02640414.2019.1633159",
      finding: `Endurance athletes average ${format.sweatRate(1.28)} of sweat and 1189 mg/h of sodium, with a wide spread.`,
    },
    {
      citation: "McCubbin 2023",
      doi: "10.1080/17461391.2022.2083526",
      finding:
        "A model found that planning sodium mattered only in very long events where most fluid was replaced.",
    },
    {
      citation: "Hoffman et al. 2015",
      doi: "10.1186/s40798-015-0040-x",
      finding:
        "Runners with and without cramp took similar amounts of sodium over a 161 km (100 mile) race.",
    },
  ],
  "Product limits": [
    {
      citation: "European Food Safety Authority 2015",
      doi: "10.2903/j.efsa.2015.4102",
      finding:
        "Healthy adults can take 200 mg of caffeine (3 mg/kg) at once, and 400 mg in a day (5.7 mg/kg, second-hand).",
    },
    {
      citation: "Norwegian Scientific Committee for Food Safety, report 2017:17",
      finding: "Adults can take up to 3000 mg of potassium a day from supplements.",
    },
    {
      citation: "Jeukendrup 2014",
      doi: "10.1007/s40279-014-0148-z",
      finding: "Advises about 60 g of carbohydrate an hour, or up to 90 g from mixed sugars.",
    },
  ],
});
