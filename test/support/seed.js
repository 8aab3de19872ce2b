import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 2027, numRuns: 200 });
