import { buildServer } from './app.js';
import { createMailer, createSmsGateway } from './auth/senders.js';
import { connectToApple } from './billing/apple.js';
import { connectToGoogle } from './billing/google.js';
import { checkReachable, runCommand } from './command.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { readSettings } from './settings.js';

await runCommand(async environment => {
  const settings = readSettings(environment);
  const db = openDatabase({ connectionString: settings.DATABASE_URL });
  await checkReachable(db);
  await migrate(db.connection);

  const sender =
    settings.MAIL_FROM ??
    `Nameplate <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`;
  const { APPLE_KEY_FILE: appleKey, GOOGLE_KEY_FILE: googleKey } = settings;
  const app = await buildServer({
    db,
    clock: () => new Date(),
    mail: settings.SMTP_URL && createMailer(settings.SMTP_URL, sender),
    sms: settings.SMS_URL && createSmsGateway(settings.SMS_URL),
    appStores: {
      apple: appleKey && connectToApple(appleKey),
      google: googleKey && connectToGoogle(googleKey),
    },
    allowsTestPurchases: settings.ALLOW_TEST_PURCHASES,
    dataKey: settings.DATA_KEY,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL },
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(db.close));
  }
});
