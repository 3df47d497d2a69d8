import { catalogSchema } from '@miradouro/domain/api/catalog';
import { describe, expect, it } from 'vitest';
import { catalogOf, FIRST_PUBLISHED, FIXTURE_SERIES } from '../../../dev/stand-in-api/fixtures';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { readParted, writeParted } from './parted-list';

const LIST = { prefix: 'list/', field: 'indicators', schema: catalogSchema };

function largeCatalog(version, count, nameOf = () => 'População residente '.repeat(15)) {
  const series = Array.from({ length: count }, (_, index) => ({
    ...FIXTURE_SERIES[0],
    id: `series-${index}`,
    themeId: `theme-${Math.floor(index / 150)}`,
    namePt: nameOf(index),
    lastUpdated: FIRST_PUBLISHED,
  }));
  return catalogOf(version, series);
}

async function deviceHolding(catalog) {
  const device = new SimulatedDevice();
  const { disk } = await device.open();
  await writeParted(disk, LIST, catalog);
  return { device, disk };
}

describe('a list stored in parts', () => {
  it('holds 3,300 indicators in small keys, with room to replace them all', async () => {
    const catalog = largeCatalog('1', 3300);
    const { device, disk } = await deviceHolding(catalog);
    expect(await readParted(disk, LIST)).toEqual(catalog);
    expect(Math.max(...[...device.disk.values()].map(({ length }) => length))).toBeLessThan(
      200_000,
    );
    expect(await disk.size()).toBeLessThan(2_500_000);
  });

  it('rewrites only the part that changed', async () => {
    const { device, disk } = await deviceHolding(largeCatalog('1', 450, () => 'a'));
    const next = largeCatalog('2', 450, (index) => (index === 200 ? 'b' : 'a'));
    await writeParted(disk, LIST, next);
    const keys = [...device.disk.keys()].filter((key) => key.startsWith('list/'));
    expect(keys.sort()).toEqual(['list/1-0', 'list/1-2', 'list/2-1', 'list/head']);
    expect(await readParted(disk, LIST)).toEqual(next);
  });

  it.each([0, 1, 2, 3, 4, 5, 6])('is whole when killed after %i writes', async (writes) => {
    const [before, after] = [largeCatalog('1', 450, () => 'a'), largeCatalog('2', 450, () => 'b')];
    const { device, disk } = await deviceHolding(before);
    device.writesUntilKill = writes;
    void writeParted(disk, LIST, after);
    await device.clock.advance();
    expect(await readParted((await device.open()).disk, LIST)).toEqual(writes < 4 ? before : after);
  });

  it('stays as it was on a full disk, or when a tab that is behind writes', async () => {
    const { device, disk } = await deviceHolding(largeCatalog('2', 300));
    const before = new Map(device.disk);
    await writeParted(disk, LIST, largeCatalog('1', 10));
    device.diskIsFull = true;
    expect(await writeParted(disk, LIST, largeCatalog('3', 310))).toBe(false);
    expect(device.disk).toEqual(before);
  });

  it('is not read with a part damaged, and is mended by the next write', async () => {
    const catalog = largeCatalog('1', 300);
    const { device, disk } = await deviceHolding(catalog);
    device.disk.set('list/1-1', '{"version":1,"data":[["x"]]}');
    expect(await readParted(disk, LIST)).toBeNull();
    await writeParted(disk, LIST, catalog);
    expect(await readParted(disk, LIST)).toEqual(catalog);
  });
});
