import { startBuiltPreview } from '../../../dev/builtPreview.js';
import { dropDatabase } from '../../../dev/postgres.js';
import { beginAudit, isAuditing } from './audit.js';

export default async function setup() {
  // A development build, so that React's warnings fail a journey too.
  process.env.NODE_ENV = 'development';
  const database = `nameplate_test_journeys_${process.pid}`;
  const site = await startBuiltPreview({ database });
  process.env.JOURNEY_URL = site.url;
  const endAudit = isAuditing ? beginAudit() : null;
  return async () => {
    await site.close();
    await dropDatabase(database);
    endAudit?.();
  };
}
