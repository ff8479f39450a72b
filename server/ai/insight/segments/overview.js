import { STANDINGS } from '@nameplate/common/insight';
import { indexBy } from '@nameplate/common/lists';
import { ZERO } from '@nameplate/common/money';
import { sql } from '../../../db/sql.js';
import { describeAccuracy } from '../accuracy.js';
import { shareOf } from '../preferences.js';
import { membersOf, readFigures } from './members.js';

export async function readOverview(context, study) {
  const members = membersOf(context, study);
  const [[everyone], byStanding, byYear] = await Promise.all([
    readFigures(context, members),
    readFigures(context, members, sql`standing collate "C"`),
    readFigures(context, members, sql`date_part('year', first_purchase_on)`),
  ]);
  const standings = indexBy(byStanding, 'key');
  return {
    everyone,
    standings: Object.keys(STANDINGS).map(standing => {
      const { customers = 0, spent = ZERO } = standings.get(standing) ?? {};
      const shareOfSales = shareOf(spent, everyone.spent);
      return { standing, customers, spent, shareOfSales };
    }),
    cohorts: byYear.map(cohort => ({ ...cohort, firstYear: cohort.key })),
    accuracy: describeAccuracy(study.findings),
  };
}
