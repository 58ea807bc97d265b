/** A fixed seed makes every run of a fast-check property test the same. */
export const PROPERTY_OPTIONS = { seed: 20270302, numRuns: 200 };
