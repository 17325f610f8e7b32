import { exportEmulatorVariables } from '../../dev/backend/currentEnvironment';

// Without `npm test`, every file uses the environment of `npm run test:backend`.
const workerEnvironments = process.env.CUPMARK_WORKER_ENVIRONMENTS?.split(',');
if (workerEnvironments) {
  process.env.CUPMARK_ENVIRONMENT = workerEnvironments[Number(process.env.JEST_WORKER_ID) - 1];
}
exportEmulatorVariables();
