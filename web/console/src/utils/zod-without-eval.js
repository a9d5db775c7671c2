// zod probes for eval when a rule is declared, which the page's Content-Security-Policy reports as a violation.
import { config } from 'zod';

config({ jitless: true });
