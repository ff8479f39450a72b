import { MANAGERS, isManager, seesCost } from '@nameplate/common/roles';
import { page } from '../db/paging.js';
import { nameFrom, sql, valuesOf, when } from '../db/sql.js';
import { forbidden, found } from '../http/refusals.js';
import { withoutCost } from '../http/responses.js';

const FIELDS = sql`
  id, company_id, kind, prompt, output, created_at, created_by,
  ${nameFrom('users', 'created_by')} as created_by_name`;

const visibleTo = user => sql`
  company_id = ${user.companyId} and store_ids <@ ${user.storeIds}
  ${when(!seesCost(user), sql`and not shows_cost`)}`;

const announceReport = ({ announce }, { storeIds, showsCost }) =>
  announce({
    topic: 'reports',
    storeIds: storeIds.length > 0 ? storeIds.slice(0, 1) : undefined,
    roles: showsCost ? MANAGERS : undefined,
  });

/**
 * Saves an AiReport that covers `storeIds`. Its `content` is cut down by `schema`,
 * whose `costOnly` fields tell whether salespeople must be kept from it.
 */
export function saveReport(
  context,
  { kind, prompt, output, content, schema, storeIds = context.storeIds },
) {
  const { db, user, now } = context;
  const costless = JSON.stringify(withoutCost(schema).parse(content));
  const stored = seesCost(user)
    ? JSON.stringify(schema.parse(content))
    : costless;
  const report = {
    companyId: user.companyId,
    kind,
    prompt,
    output,
    content: stored,
    storeIds,
    showsCost: stored !== costless,
    createdBy: user.id,
    createdAt: now,
  };
  announceReport(context, report);
  return db.row(
    sql`insert into ai_reports ${valuesOf(report)} returning ${FIELDS}, content`,
  );
}

export function listReports({ db, user }, query) {
  const select = sql`
    select ${FIELDS} from ai_reports where ${visibleTo(user)} ${when(query.kind, sql`and kind = ${query.kind}`)}`;
  return page(db, select, query, {
    orderBy: { createdAt: 'created_at', id: 'id' },
    descending: true,
  });
}

export async function getReport({ db, user }, id) {
  const report = await db.row(sql`
    select ${FIELDS}, content, store_ids, shows_cost from ai_reports where id = ${id} and ${visibleTo(user)}`);
  return found(report, 'report');
}

export async function deleteReport(context, id) {
  const report = await getReport(context, id);
  if (report.createdBy !== context.user.id && !isManager(context.user))
    throw forbidden();
  await context.db.run(sql`delete from ai_reports where id = ${id}`);
  announceReport(context, report);
}
