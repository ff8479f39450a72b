import { holdsCode, join, matches, sql } from '../db/sql.js';

// Beyond this many matches, reading down the list meets a page of them sooner than sorting them all.
const MANY = 3000;

/** The ways in which a query can match: as a look-up in an index, and as a test of the document `d`. */
function waysToMatch(q, types, companyId) {
  const named = sql`p.company_id = ${companyId} and ${matches(sql`p.search_text`, q)}`;
  const hasSerial = holdsCode(sql`u.serial_key`, q);
  return [
    {
      lookUp: sql`select id from documents where company_id = ${companyId} and type = any(${types}) and ${holdsCode(sql`number`, q)}`,
      test: holdsCode(sql`d.number`, q),
    },
    {
      lookUp: sql`select d.id from parties p join documents d on d.party_id = p.id where ${named}`,
      test: sql`(select ${named} from parties p where p.id = d.party_id)`,
    },
    {
      lookUp: sql`
        select e.document_id as id from serial_units u join serial_events e on e.unit_id = u.id
        where u.company_id = ${companyId} and ${hasSerial}`,
      test: sql`(
        select true from serial_events e where e.document_id = d.id
          and (select ${hasSerial} from serial_units u where u.id = e.unit_id) limit 1)`,
    },
  ];
}

/** A condition on `d`: part of its number, of its party's name or phone, or of a serial on it. */
export async function searchCondition({ db, company }, q, types) {
  const ways = waysToMatch(q, types, company.id);
  const found = await Promise.all(
    ways.map(({ lookUp }) =>
      db.rows(sql`${lookUp} limit ${MANY}`, { replan: true }),
    ),
  );
  const fewIds = found
    .filter(rows => rows.length < MANY)
    .flatMap(rows => rows.map(row => row.id));
  const tests = ways
    .filter((_, index) => found[index].length === MANY)
    .map(way => way.test);
  return join([sql`d.id = any(${fewIds})`, ...tests], ' or ');
}
