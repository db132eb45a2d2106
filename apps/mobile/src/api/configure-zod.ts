import * as z from '@pickup/core/shaken/zod';

// Otherwise zod compiles its schemas with eval, which the web app's security policy forbids.
z.config({ jitless: true });
