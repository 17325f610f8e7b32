import { closePhones } from '../../dev/openPhones';
import { runTeardowns } from '../../dev/teardown';

afterEach(closePhones);
afterAll(runTeardowns);
