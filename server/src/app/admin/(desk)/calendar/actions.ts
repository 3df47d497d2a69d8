'use server';

import { z } from 'zod';
import { commonWords } from '../../../../components/words';
import { datedCode } from '../../../../lib/desk/dated-code';
import {
  editionField,
  identified,
  listOf,
  localTimeField,
  requiredText,
  titleFields,
  wholeNumberField,
} from '../../../../lib/desk/fields';
import { refuseField } from '../../../../lib/desk/form-action';
import { refuse } from '../../../../lib/problems';
import {
  postponeRelease,
  removeRelease,
  repeatRelease,
  saveRelease,
} from '../../../../lib/publishing/edit-releases';
import { toInstant } from '../../../../lib/publishing/instant';
import { findRecord, type ReleaseRecord } from '../../../../lib/publishing/structure';
import { TIME_HAS_PASSED, unknownCode } from '../../../../lib/publishing/words';
import { staffAction } from '../../../../lib/staff/guard';
import { calendarWords } from './words';

const details = { ...titleFields, themeId: requiredText(), indicatorIds: listOf(requiredText()) };
const newRelease = z.object({ ...details, scheduledAt: localTimeField });
const newDetails = identified.extend({ ...details, ...editionField });
const newTime = identified.extend({ scheduledAt: localTimeField });
const repetition = identified.extend({ everyMonths: wholeNumberField, times: wholeNumberField });

async function storedRelease(id: string): Promise<ReleaseRecord> {
  return (await findRecord('releases', id)) ?? refuse(unknownCode('releases', id));
}

function futureInstant(localTime: string, timeZone: string): string {
  const instant = toInstant(localTime, timeZone, 'scheduledAt');
  return Date.parse(instant) > Date.now() ? instant : refuseField('scheduledAt', TIME_HAS_PASSED);
}

export const addRelease = staffAction('publisher', newRelease, async (input, desk) => {
  const id = datedCode(input.titlePt, input.scheduledAt);
  const scheduledAt = futureInstant(input.scheduledAt, desk.timeZone);
  await saveRelease({ ...input, id, scheduledAt }, { actor: desk.actor, isNew: true });
  return { message: commonWords[desk.language].savedInPublic, goTo: `/admin/calendar/${id}` };
});

export const editRelease = staffAction(
  'publisher',
  newDetails,
  async ({ edition, ...input }, desk) => {
    const { scheduledAt } = await storedRelease(input.id);
    await saveRelease({ ...input, scheduledAt }, { actor: desk.actor, isNew: false, edition });
    return { message: commonWords[desk.language].savedInPublic };
  },
);

export const postpone = staffAction('publisher', newTime, async (input, desk) => {
  const scheduledAt = futureInstant(input.scheduledAt, desk.timeZone);
  await postponeRelease(input.id, scheduledAt, desk.actor);
  return { message: calendarWords[desk.language].postponed(desk.showTime(scheduledAt)) };
});

export const bringForward = staffAction('publisher', newTime, async (input, desk) => {
  const { id, titlePt, themeId, scheduledAt: before } = await storedRelease(input.id);
  const scheduledAt = futureInstant(input.scheduledAt, desk.timeZone);
  if (scheduledAt >= before) {
    refuseField('scheduledAt', {
      en: 'Choose a time earlier than the present one.',
      pt: 'Escolha uma hora anterior à que está marcada.',
    });
  }
  await saveRelease(
    { id, titlePt, themeId, scheduledAt },
    { actor: desk.actor, isNew: false, mayAdvanceEmbargo: true },
  );
  return { message: commonWords[desk.language].savedInPublic };
});

export const repeat = staffAction('publisher', repetition, async ({ id, ...input }, desk) => {
  const added = await repeatRelease(id, input, desk.actor);
  return { message: calendarWords[desk.language].repeated(added.length) };
});

export const deleteRelease = staffAction('publisher', identified, async ({ id }, desk) => {
  await removeRelease(id, desk.actor);
  return { message: calendarWords[desk.language].removed, goTo: '/admin/calendar' };
});
