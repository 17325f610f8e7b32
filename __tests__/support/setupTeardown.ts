import { runTeardowns } from '../../dev/teardown';

afterAll(runTeardowns);
