import type { Language, Translated } from '@miradouro/domain/language';

/** Where something was read: a file (with its sheet, if any) and the row that staff see there. */
export interface Origin {
  file: string;
  row?: number;
}

export interface Problem {
  origin?: Origin;
  /** The input's field at fault, so that a form can show the message beside it. */
  field?: string;
  /** Names the cause. Never quotes a confidential value. */
  message: Translated;
}

export function describeProblem({ origin, message }: Problem, language: Language): string {
  if (!origin) return message[language];
  const row =
    origin.row === undefined ? '' : `, ${language === 'pt' ? 'linha' : 'row'} ${origin.row}`;
  return `${origin.file}${row}: ${message[language]}`;
}

/** Input that staff can mend. Nothing was stored. */
export class InputError extends Error {
  override readonly name = 'InputError';

  constructor(readonly problems: Problem[]) {
    super(problems.map((problem) => describeProblem(problem, 'en')).join('\n'));
  }
}

export function refuse(message: Translated, origin?: Origin): never {
  throw new InputError([{ origin, message }]);
}

export function refuseAny(problems: Problem[]): void {
  if (problems.length > 0) throw new InputError(problems);
}
