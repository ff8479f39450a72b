import { sql } from '../db/sql.js';

/**
 * `snapshot` says which transactions have committed so far, and `horizon` is the
 * first that has not begun. Both mean something only within one `lineage`.
 */
export const readPresent = db =>
  db.row(sql`
    select snapshot::text, pg_snapshot_xmax(snapshot)::text::bigint as horizon,
      concat_ws(':', system_identifier, timeline_id, d.oid, 'products'::regclass::oid) as lineage
    from pg_current_snapshot() snapshot, pg_control_system(), pg_control_checkpoint(), pg_database d
    where d.datname = current_database()`);

const originOf = ({ vault, user }, { lineage }) =>
  vault
    .digest(JSON.stringify([lineage, user.id, user.role, user.storeIds]))
    .toString('base64url');

export function sealCursor(context, present, position) {
  const origin = originOf(context, present);
  return context.vault
    .seal(JSON.stringify({ origin, horizon: present.horizon, position }))
    .toString('base64url');
}

/** The position in a cursor, or null if it is from before a restore or a change of access. */
export function openCursor(context, present, cursor = '') {
  try {
    const { origin, horizon, position } = JSON.parse(
      context.vault.open(Buffer.from(cursor, 'base64url')),
    );
    const stillHolds =
      origin === originOf(context, present) && horizon <= present.horizon;
    return stillHolds ? position : null;
  } catch {
    return null;
  }
}
