/** A longer or different search: `SEED=7 RUNS=20 npm run test:functions -- badInput rebuild`. */
export const SEED = Number(process.env.SEED ?? 2027);
export const RUNS = Number(process.env.RUNS ?? 1);
