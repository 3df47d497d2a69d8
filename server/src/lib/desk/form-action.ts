import type { Language, Translated } from '@miradouro/domain/language';
import type { z } from 'zod';
import { log } from '../log';
import { describeProblem, InputError, type Problem } from '../problems';
import { describeIssue } from './fields';

export interface Success {
  /** Announced to staff. */
  message?: string;
  /** The page to open next. Without one, the present page is refreshed. */
  goTo?: string;
}

export interface Failure {
  ok: false;
  cause: 'stranger' | 'role' | 'input' | 'fault';
  /** Shown above the form's buttons. */
  messages: string[];
  /** Shown beside each field, by its name. */
  fields: Record<string, string>;
}

export type FormResult = ({ ok: true } & Success) | Failure;
export type FormAction = (form: FormData) => Promise<FormResult>;

const CHECK_FIELDS: Translated = {
  en: 'Check the marked fields and try again.',
  pt: 'Verifique os campos assinalados e tente de novo.',
};
const FAULT: Translated = {
  en: 'Something went wrong on the server. What you typed is still here, so try again.',
  pt: 'Ocorreu um erro no servidor. O que escreveu continua aqui: tente de novo.',
};

/** Like `refuse`, with the message shown beside one field. */
export function refuseField(field: string, message: Translated): never {
  throw new InputError([{ field, message }]);
}

export function failure(
  cause: Failure['cause'],
  messages: string[],
  fields: Failure['fields'] = {},
): Failure {
  return { ok: false, cause, messages, fields };
}

function fieldsOf(form: FormData): Record<string, unknown> {
  return Object.fromEntries(
    [...new Set(form.keys())].map((name) => {
      const values = form.getAll(name);
      return [name, values.length > 1 ? values : values[0]];
    }),
  );
}

function placeProblems(problems: Problem[], form: FormData, language: Language): Failure {
  const fields: Failure['fields'] = {};
  const messages: string[] = [];
  for (const problem of problems) {
    if (problem.field && form.has(problem.field))
      fields[problem.field] ??= problem.message[language];
    else messages.push(describeProblem(problem, language));
  }
  return failure('input', messages.length > 0 ? messages : [CHECK_FIELDS[language]], fields);
}

/** Not the whole error: PostgreSQL's details quote the row, which may be under embargo. */
export function logFault(error: unknown): void {
  log.error({ stack: (error as Error).stack }, 'a desk action failed');
}

/** Checks a form, does its work, and turns whatever goes wrong into words for staff. */
export async function runForm<Schema extends z.ZodType>(
  form: FormData,
  schema: Schema,
  language: Language,
  work: (input: z.output<Schema>) => Promise<Success>,
): Promise<FormResult> {
  try {
    const input = schema.safeParse(fieldsOf(form), {
      error: (issue) => describeIssue(issue, language),
    });
    if (input.success) return { ok: true, ...(await work(input.data)) };
    const firstLast = input.error.issues
      .toReversed()
      .map(({ path, message }) => [path[0], message]);
    return failure('input', [CHECK_FIELDS[language]], Object.fromEntries(firstLast));
  } catch (error) {
    if (error instanceof InputError) return placeProblems(error.problems, form, language);
    logFault(error);
    return failure('fault', [FAULT[language]]);
  }
}
