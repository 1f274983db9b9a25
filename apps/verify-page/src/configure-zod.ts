import * as z from 'zod';

// zod probes `new Function` when the first schema is built, which the Content-Security-Policy reports.
z.config({ jitless: true });
