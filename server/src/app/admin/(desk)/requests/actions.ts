'use server';

import { REQUEST_STATUSES } from '@miradouro/domain/api/requests';
import { z } from 'zod';
import { optionalText, requiredText } from '../../../../lib/desk/fields';
import { answerRequest, eraseAddress } from '../../../../lib/desk/requests';
import { staffAction } from '../../../../lib/staff/guard';
import { requestWords } from './words';

const request = z.object({ reference: requiredText() });
const answer = request.extend({ status: z.enum(REQUEST_STATUSES), reply: optionalText(2000) });

export const saveAnswer = staffAction('editor', answer, async (input, desk) => {
  await answerRequest(input, desk.actor);
  return { message: requestWords[desk.language].answered };
});

export const eraseRequesterAddress = staffAction('editor', request, async ({ reference }, desk) => {
  await eraseAddress(reference, desk.actor);
  return { message: requestWords[desk.language].erased };
});
