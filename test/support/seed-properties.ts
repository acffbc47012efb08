import fc from 'fast-check';

fc.configureGlobal({ seed: 41_012 });
