import { beforeAll } from 'vitest';
import { startSession } from './openPhone';

beforeAll(startSession);
