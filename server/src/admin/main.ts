import { createDatabase } from '../db/database';
import { createPool } from '../db/pool';
import { createLogger } from '../logging/logger';
import { runEntryPoint } from '../runEntryPoint';
import { databaseSettingsSchema, parseSettings } from '../settings';
import { grantSubscription, parseGrantArguments } from './grantSubscription';

await runEntryPoint(async () => {
  const grant = parseGrantArguments(process.argv.slice(2));
  const settings = parseSettings(databaseSettingsSchema, process.env);
  const db = createDatabase(createPool(settings.DATABASE_URL, createLogger('warn')));
  try {
    const endsAt = await grantSubscription(db, grant, new Date());
    console.log(`The subscription of ${grant.email} ends at ${endsAt}.`);
  } finally {
    await db.destroy();
  }
});
