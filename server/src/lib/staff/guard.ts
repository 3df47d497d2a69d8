import { defineWords } from '@miradouro/domain/language';
import { revalidatePath } from 'next/cache';
import { redirect } from 'next/navigation';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { failure, runForm, type FormAction, type Success } from '../desk/form-action';
import type { Query } from '../desk/listing';
import type { Role } from './member';
import { currentDesk, visitorLanguage, type Desk } from './visitor';

// Every page, action and route of the desk is made by one of the three functions below, which
// take the least role that may use it. guard.test.ts fails for any that is not.

type Refusal = 'stranger' | 'role';

const refusalWords = defineWords<Record<Refusal, string>>({
  en: { stranger: 'You are not signed in.', role: 'Only a publisher can do this.' },
  pt: { stranger: 'Não tem sessão iniciada.', role: 'Só um publicador pode fazer isto.' },
});

const LONGEST_QUERY_VALUE = 200;

async function admit(role: Role): Promise<Desk | Refusal> {
  const desk = await currentDesk();
  if (!desk) return 'stranger';
  return role === 'publisher' && !desk.canPublish ? 'role' : desk;
}

function queryOf(entries: Iterable<[string, unknown]>): Query {
  return Object.fromEntries(
    [...entries]
      .map(([name, value]) => [
        name,
        String(value).replaceAll('\0', '').slice(0, LONGEST_QUERY_VALUE),
      ])
      .filter(([, value]) => value !== ''),
  );
}

interface Address<Params> {
  params: Params;
  query: Query;
}

interface PageProps<Params> {
  params: Promise<Params>;
  searchParams?: Promise<Record<string, unknown>>;
  children?: ReactNode;
}

/** Makes a page or a layout. */
export function staffPage<Params = object>(
  role: Role,
  render: (
    desk: Desk,
    page: Address<Params> & { children: ReactNode },
  ) => ReactNode | Promise<ReactNode>,
): (props: PageProps<Params>) => Promise<ReactNode> {
  return async function StaffPage({ params, searchParams, children }) {
    const desk = await admit(role);
    if (desk === 'stranger') redirect('/admin/sign-in');
    if (desk === 'role') redirect('/admin/account?refused=role');
    const query = queryOf(Object.entries((await searchParams) ?? {}));
    return render(desk, { params: await params, query, children });
  };
}

/** Makes a server action for a `Form`. `work` may throw through `refuse` or `refuseField`. */
export function staffAction<Schema extends z.ZodType>(
  role: Role,
  schema: Schema,
  work: (input: z.output<Schema>, desk: Desk) => Promise<Success>,
): FormAction {
  return async (form) => {
    const desk = await admit(role);
    if (typeof desk === 'string')
      return failure(desk, [refusalWords[await visitorLanguage()][desk]]);
    const result = await runForm(form, schema, desk.language, (input) => work(input, desk));
    if (result.ok && !result.goTo) revalidatePath('/admin', 'layout');
    return result;
  };
}

function isFromAnotherSite({ method, headers }: Request): boolean {
  const host = headers.get('x-forwarded-host') ?? headers.get('host');
  return method !== 'GET' && URL.parse(headers.get('origin') ?? '')?.host !== host;
}

/** Makes a route handler. Like an action, it accepts a change only from the desk's own pages. */
export function staffRoute<Params = object>(
  role: Role,
  handle: (desk: Desk, call: Address<Params> & { request: Request }) => Promise<Response>,
): (request: Request, context: { params: Promise<Params> }) => Promise<Response> {
  return async (request, { params }) => {
    const desk = isFromAnotherSite(request) ? 'stranger' : await admit(role);
    const query = queryOf(new URL(request.url).searchParams);
    const response =
      typeof desk === 'string'
        ? new Response(refusalWords[await visitorLanguage()][desk], {
            status: desk === 'role' ? 403 : 401,
          })
        : await handle(desk, { params: await params, query, request });
    response.headers.set('Cache-Control', 'private, no-store');
    return response;
  };
}
