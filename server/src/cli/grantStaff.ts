import { databaseEnvironmentSchema, parseEnvironment } from '../config.ts';
import { connectClient, createDatabase } from '../db/client.ts';
import { grantStaffRole } from '../modules/users/grantStaff.ts';
import { runEntryPoint, StartupError } from '../utils/startup.ts';

runEntryPoint(async () => {
  const identifier = process.argv[2];
  if (!identifier) throw new StartupError('Usage: npm run grant-staff -- <email or OIDC subject>');
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const client = await connectClient(DATABASE_URL);
  const user = await grantStaffRole(createDatabase(client), identifier);
  await client.end();
  console.log(`Granted the staff role to ${user.displayName || user.authSubject} (${user.id})`);
});
