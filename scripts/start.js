import { requireSupportedMachine } from '../bin/machine.js';

// The rest is loaded only after the check, since an old Node would stop at its syntax and not say why.
requireSupportedMachine();
import('./build-and-serve.js');
