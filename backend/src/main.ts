import { Env } from './env.ts';
import { serve } from './serve.ts';

await serve(new Env());
