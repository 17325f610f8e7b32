import { exportEmulatorVariables } from '../../dev/backend/currentEnvironment';

exportEmulatorVariables();
