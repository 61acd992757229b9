import fc from 'fast-check';

// Each run generates the same values. Set FUZZ_SEED to try others.
fc.configureGlobal({ seed: Number(process.env.FUZZ_SEED ?? 1) });
