/** Options that make a fast-check property repeatable and quick. */
export default function seeded(numRuns = 200) {
  return { seed: 20270107, numRuns };
}
