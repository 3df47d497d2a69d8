import { remember } from '../remember';
import { meaningsInWords, plainSign, type Legend } from './legend';
import { COMMON_SIGNS, SIGN_TABLES, type SignMeaning, type SignSource } from './tables';

interface FlagReading {
  meanings: SignMeaning[];
  /** The signs that staff must explain. */
  unknown: string[];
}

/** Reads a flag, which may hold several signs. */
export type FlagReader = (flag: string, besideFigure: boolean) => FlagReading;

const SIGNS_IN_FLAG = /[([][^)\]]*[)\]]|[┴⊥§]|[^\s,;|@([┴⊥§]+/g;

/** A file's own legend outranks its source's table. Staff's answers fill in what both leave open. */
export function flagReader(
  source: SignSource | null,
  legend: Legend = new Map(),
  answers: Record<string, SignMeaning> = {},
): FlagReader {
  const answered = new Map(
    Object.entries(answers).map(([sign, meaning]) => [plainSign(sign), meaning]),
  );

  function lookUp(written: string, besideFigure: boolean): SignMeaning[] {
    const sign = plainSign(written);
    const listed = (source && SIGN_TABLES[source].get(sign)) ?? COMMON_SIGNS.get(sign);
    const meanings = legend.get(sign) ?? (listed ? [listed] : meaningsInWords(sign));
    // "Missing" beside a figure shows that this file uses the sign for something else.
    if (meanings.length > 0 && !(besideFigure && meanings.join() === 'missing')) return meanings;
    const answer = answered.get(sign);
    return answer ? [answer] : [];
  }

  function read(flag: string, besideFigure: boolean): FlagReading {
    const meaningsOf = (sign: string): SignMeaning[] => lookUp(sign, besideFigure);
    const isKnown = (sign: string): boolean => meaningsOf(sign).length > 0;
    const isWhole = /\p{L}{5}/u.test(flag) || isKnown(flag);
    const signs = (isWhole ? [flag] : (flag.match(SIGNS_IN_FLAG) ?? [flag])).flatMap((sign) => {
      const letters = [...plainSign(sign)];
      return source === 'eurostat' && !isKnown(sign) && letters.every(isKnown) ? letters : [sign];
    });
    return { meanings: signs.flatMap(meaningsOf), unknown: signs.filter((sign) => !isKnown(sign)) };
  }

  const beside = remember((flag) => read(flag, true));
  const alone = remember((flag) => read(flag, false));
  return (flag, besideFigure) => (besideFigure ? beside(flag) : alone(flag));
}
