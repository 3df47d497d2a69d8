import { z } from 'zod';
import { refuse } from '../problems';
import { isRecord, parseShape } from './json-shape';
import type { IndicatorMetadata, ReadOptions, SeriesReading } from './reading';
import { SeriesCollector } from './series/collector';
import { joinFlags, splitFigure } from './series/figure';
import { meaningsInWords, plainSign, type Legend } from './signs/legend';
import { flagReader } from './signs/read-flag';
import { say } from './words';

const FORMAT = 'INE JSON';

const failureSchema = z.object({
  Sucesso: z.object({
    Falso: z.array(z.object({ Msg: z.string(), Cod: z.coerce.string().optional() })),
  }),
});

const dataSchema = z.object({
  IndicadorCod: z.string(),
  IndicadorDsg: z.string().catch(''),
  Dados: z.record(z.string(), z.array(z.custom<Record<string, unknown>>(isRecord))),
});

const categorySchema = z.object({ dim_num: z.coerce.number(), categ_dsg: z.string() });
const metadataSchema = z.object({
  IndicadorCod: z.string(),
  IndicadorNome: z.string(),
  Periodic: z.string(),
  UnidadeMedida: z.string(),
  Potencia10: z.coerce.number(),
  PrecisaoDecimal: z.coerce.number(),
  DataUltimaAtualizacao: z.string(),
  Dimensoes: z.object({ Categoria_Dim: z.array(z.record(z.string(), z.array(categorySchema))) }),
});

export function ineReplies(json: unknown): Record<string, unknown>[] {
  return [json]
    .flat()
    .filter(isRecord)
    .filter((reply) => 'IndicadorCod' in reply || 'Sucesso' in reply);
}

const field = (row: Record<string, unknown>, name: string): string =>
  String(row[name] ?? '').trim();

function readData(
  file: string,
  reply: unknown,
  collector: SeriesCollector,
  options: ReadOptions,
): void {
  const {
    IndicadorCod: indicator,
    IndicadorDsg: title,
    Dados: periods,
  } = parseShape(file, FORMAT, dataSchema, reply);
  const legend: Legend = new Map();
  const readFlag = flagReader('ine', legend, options.signs);
  const origin = { file };
  for (const [period, rows] of Object.entries(periods)) {
    for (const row of rows) {
      const sign = field(row, 'sinal_conv');
      if (sign && !legend.has(plainSign(sign))) {
        const meanings = meaningsInWords(field(row, 'sinal_conv_desc'));
        if (meanings.length > 0) legend.set(plainSign(sign), meanings);
      }
      const dimensions = [
        'geocod',
        ...Object.keys(row)
          .filter((name) => /^dim_\d+$/.test(name))
          .sort(),
      ];
      const series = collector.open(
        [indicator, ...dimensions.map((name) => field(row, name))],
        () => {
          const names = dimensions.flatMap((name) => [
            name,
            name === 'geocod' ? 'geodsg' : `${name}_t`,
          ]);
          return {
            title,
            labels: [indicator, ...names.map((name) => field(row, name))].filter(Boolean),
            readFlag,
          };
        },
      );
      const { number, flag } = splitFigure(field(row, 'valor'));
      collector.add(series, period, { number, flag: joinFlags(sign, flag) }, origin);
    }
  }
}

function readMetadata(file: string, reply: unknown, collector: SeriesCollector): IndicatorMetadata {
  const metadata = parseShape(file, FORMAT, metadataSchema, reply);
  const { IndicadorCod: indicator, IndicadorNome: title, UnidadeMedida: unit } = metadata;
  const series = collector.open([indicator], () => ({
    title,
    labels: [indicator],
    unit,
    readFlag: flagReader('ine'),
  }));
  for (const category of metadata.Dimensoes.Categoria_Dim.flatMap((group) =>
    Object.values(group).flat(),
  )) {
    if (category.dim_num === 1) collector.add(series, category.categ_dsg, splitFigure(), { file });
  }
  return {
    periodicity: metadata.Periodic,
    unit,
    powerOfTen: metadata.Potencia10,
    decimals: metadata.PrecisaoDecimal,
    lastUpdated: metadata.DataUltimaAtualizacao,
  };
}

/** Reads replies of Statistics Portugal's API: data, metadata, or an error sent as a success. */
export function readIneJson(
  file: string,
  replies: Record<string, unknown>[],
  options: ReadOptions,
): SeriesReading {
  const collector = new SeriesCollector(file);
  let metadata: IndicatorMetadata | undefined;
  for (const reply of replies) {
    const [failure] = failureSchema.safeParse(reply).data?.Sucesso.Falso ?? [];
    if (failure) {
      const detail = failure.Cod ? `${failure.Msg} (${failure.Cod})` : failure.Msg;
      refuse(
        say((w) => w.sourceError(detail)),
        { file },
      );
    }
    if ('Dimensoes' in reply) metadata = readMetadata(file, reply, collector);
    else readData(file, reply, collector, options);
  }
  return { ...collector.finish(true), metadata };
}
