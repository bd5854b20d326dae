import { runMaintenanceStatement } from '../../../dev/database';

/** Jest's globalSetup. It exits, because Jest adds a stack to a thrown error. */
export default async function checkDatabase() {
  try {
    await runMaintenanceStatement('SELECT 1');
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
