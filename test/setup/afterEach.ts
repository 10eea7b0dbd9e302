import { runCleanups } from '../support/cleanup';

afterEach(runCleanups);
