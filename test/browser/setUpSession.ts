import { afterEach, beforeAll } from 'vitest';
import { checkPage, startSession } from './openPhone';

beforeAll(startSession);
afterEach(checkPage);
