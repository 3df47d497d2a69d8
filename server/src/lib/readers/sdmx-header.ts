/** A column of codes, with the column of their names where the file has one. */
export interface Component {
  id: string;
  position: number;
  namePosition?: number;
}

export interface SdmxHeader {
  width: number;
  period: Component;
  value: Component;
  dimensions: Component[];
  statuses: Component[];
  confidentiality?: Component;
  structure?: Component;
  action?: Component;
  /** These describe a series, and do not identify it. */
  title?: Component;
  frequency?: Component;
  unit?: Component;
  multiplier?: Component;
}

const STRUCTURAL = /^(?:DATAFLOW|STRUCTURE(?:_ID|_NAME)?|ACTION|LAST_UPDATE)$/;
const OF_OBSERVATION = /^(?:TIME_PERIOD|TIME_FORMAT|CONF_STATUS|DECIMALS|UNIT_MULT)$|OBS_/;

/** With "labels=both", headings and cells read `code: name`. */
export function codeIn(text: string): string {
  const colon = text.indexOf(':');
  return colon > 0 ? text.slice(0, colon) : text;
}

function componentsOf(headings: string[]): Component[] {
  const ids = headings.map((heading) =>
    codeIn(heading)
      .replace(/\[.*\]$/, '')
      .replaceAll(' ', '_')
      .toUpperCase(),
  );
  const hasNames = ids.includes('STRUCTURE_NAME');
  const components: Component[] = [];
  for (let position = 0; position < ids.length; position++) {
    const id = ids[position] ?? '';
    const isNamed = hasNames && !STRUCTURAL.test(id) && !/^(?:SERIES|OBS)_KEY$/.test(id);
    if (id) components.push({ id, position, namePosition: isNamed ? ++position : undefined });
  }
  return components;
}

export function parseSdmxHeader(headings: string[]): SdmxHeader | undefined {
  const components = componentsOf(headings);
  const find = (...ids: string[]): Component | undefined =>
    components.find(({ id }) => ids.includes(id));
  const [period, value] = [find('TIME_PERIOD'), find('OBS_VALUE')];
  if (!period || !value) return undefined;
  const candidates = components.filter(
    ({ id }) => !STRUCTURAL.test(id) && !OF_OBSERVATION.test(id),
  );
  // The standard puts dimensions before the value, and attributes after it.
  const before = candidates.filter(({ position }) => position < value.position);
  return {
    width: headings.findLastIndex(Boolean) + 1,
    period,
    value,
    dimensions: before.length > 0 ? before : candidates,
    statuses: components.filter(({ id }) => /^OBS_(?:FLAG|STATUS(?:_\d)?)$/.test(id)),
    confidentiality: find('CONF_STATUS', 'OBS_CONF'),
    structure: find('DATAFLOW', 'STRUCTURE_ID'),
    action: find('ACTION'),
    title: find('STRUCTURE_NAME', 'TITLE'),
    frequency: find('FREQ'),
    unit: find('UNIT', 'UNIT_MEASURE'),
    multiplier: find('UNIT_MULT'),
  };
}
