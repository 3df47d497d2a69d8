import type { Authority } from '@miradouro/domain/api/catalog';
import { recordAudit, type Actor } from '../db/audit';
import { pool, type Queryable } from '../db/pool';
import { onlyRow } from '../db/sql';
import { refuseAny } from '../problems';
import { requireEdition } from './edition';
import {
  checkFields,
  excerpt,
  optionalText,
  requiredText,
  webAddress,
  type Rules,
} from './field-rules';
import { changeCatalog } from './gate';
import { unknownCode } from './words';

const COLUMNS: Record<keyof Authority, string> = {
  name: 'name',
  nameEn: 'name_en',
  region: 'region',
  regionEn: 'region_en',
  notice: 'notice',
  noticeEn: 'notice_en',
  contact: 'contact',
  website: 'website',
  licence: 'licence',
  timeZone: 'time_zone',
  headlineIndicatorId: 'headline_indicator_id',
};
const FIELDS = Object.keys(COLUMNS) as (keyof Authority)[];

const TEXT_RULES: Rules<Partial<Authority>> = {
  name: requiredText({ en: 'name', pt: 'nome' }, 200),
  nameEn: optionalText({ en: 'English name', pt: 'nome em inglês' }, 200),
  region: optionalText({ en: 'region', pt: 'região' }, 120),
  regionEn: optionalText({ en: 'English region', pt: 'região em inglês' }, 120),
  notice: optionalText({ en: 'notice', pt: 'aviso' }, 60),
  noticeEn: optionalText({ en: 'English notice', pt: 'aviso em inglês' }, 60),
  contact: optionalText({ en: 'contact', pt: 'contacto' }, 300),
  website: (text) => (text === '' ? undefined : webAddress(text)),
  licence: optionalText({ en: 'licence', pt: 'licença' }, 300),
};

/** The settings as they are stored: the headline indicator is null until one is chosen. */
export async function getAuthority(db: Queryable = pool()): Promise<Authority> {
  const columns = FIELDS.map((field) => `${COLUMNS[field]} as "${field}"`);
  return onlyRow(await db.query<Authority>(`select ${columns.join()} from authority`));
}

/** Both the database and JavaScript work in the authority's zone, so both must know it. */
async function isTimeZone(db: Queryable, timeZone: string): Promise<boolean> {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  const known = await db.query('select from pg_timezone_names where name = $1', [timeZone]);
  return known.rowCount !== 0;
}

async function checkAuthority(db: Queryable, changes: Partial<Authority>): Promise<void> {
  const zoneIsKnown = changes.timeZone !== undefined && (await isTimeZone(db, changes.timeZone));
  const { rows } = await db.query<{ id: string }>(
    'select id from indicators where retired_at is null',
  );
  refuseAny(
    checkFields(changes, {
      ...TEXT_RULES,
      timeZone: (name) =>
        zoneIsKnown
          ? undefined
          : {
              en: `"${excerpt(name)}" is not a time zone. Use a name such as Europe/Lisbon or Atlantic/Azores.`,
              pt: `«${excerpt(name)}» não é um fuso horário. Use um nome como Europe/Lisbon ou Atlantic/Azores.`,
            },
      headlineIndicatorId: (code) =>
        rows.some(({ id }) => id === code) ? undefined : unknownCode('indicators', code),
    }),
  );
}

/** Sets the fields that are given, and leaves the others. */
export function setAuthority(
  changes: Partial<Authority>,
  actor: Actor,
  edition?: string,
): Promise<void> {
  return changeCatalog(async (change) => {
    const { db } = change;
    const before = await getAuthority(db);
    requireEdition(before, edition);
    // The translation of a former name would be wrong, and without one English shows the new name.
    const isRenamed = changes.name !== undefined && changes.name !== before.name;
    const wanted = { ...changes, nameEn: changes.nameEn ?? (isRenamed ? '' : undefined) };
    const fields = FIELDS.filter(
      (field) => wanted[field] !== undefined && wanted[field] !== before[field],
    );
    if (fields.length === 0) return;
    await checkAuthority(db, Object.fromEntries(fields.map((field) => [field, wanted[field]])));
    await db.query(
      `update authority set ${fields.map((field, index) => `${COLUMNS[field]} = $${index + 1}`).join()}`,
      fields.map((field) => wanted[field]),
    );
    change.isPublic = true;
    const subject = wanted.name ?? before.name;
    await recordAudit(db, { actor, action: 'authority.edited', subject, detail: { fields } });
  });
}
