import { addHours } from 'date-fns/addHours';
import * as v from 'valibot';

import type { CalendarDate } from '../../domain/calendarDate';
import {
  buildBean,
  buildOwnership,
  buildPack,
  buildPackCodeReservation,
} from '../../domain/documentBuilders';
import { getPackCodeId } from '../../domain/documentIds';
import { beanSchema, createPackSchema } from '../../domain/formSchemas';
import { canEditInventory } from '../../domain/permissions';
import {
  findCompanyDocument,
  requireCompanyDocument,
  requirePermission,
  runMemberTransaction,
} from './shared/access';
import { defineCallable, idSchema } from './shared/callable';
import { CASCADE_OPTIONS, deleteCascade } from './shared/cascade';
import {
  buildQuery,
  findDocument,
  findDocuments,
  getReference,
  hasDocument,
  setDocument,
} from './shared/database';
import { createError } from './shared/errors';

const MAX_UTC_OFFSET_HOURS = 14;

/** Today's date in the time zone that is furthest ahead. */
function getLatestCalendarDate(): CalendarDate {
  return addHours(Date.now(), MAX_UTC_OFFSET_HOURS).toISOString().slice(0, 10);
}

export const updateBean = defineCallable(
  'updateBean',
  v.object({ beanId: idSchema, fields: beanSchema, archived: v.boolean() }),
  ({ beanId, fields, archived }, caller) =>
    runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      const bean = await requireCompanyDocument(context, 'beans', beanId);
      requirePermission(member, canEditInventory(member, bean));
      const ownership = buildOwnership(beanId, member, Date.now(), bean);
      setDocument(transaction, 'beans', buildBean(ownership, fields, archived));
    }),
);

export const deleteBean = defineCallable(
  'deleteBean',
  v.object({ beanId: idSchema }),
  async ({ beanId }, caller) => {
    const cascade = await runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      const filter = { companyId: member.companyId, beanId };
      const dependents = [buildQuery('packs', filter), buildQuery('packCodes', filter)];
      const bean = await findCompanyDocument(context, 'beans', beanId);
      if (!bean) return { parents: [], dependents };
      requirePermission(member, canEditInventory(member, bean));
      if (await hasDocument(transaction, 'samples', filter)) {
        throw createError('bean-in-use', `A sample refers to bean ${beanId}.`);
      }
      const packs = await findDocuments(transaction, 'packs', filter);
      if (!packs.every(pack => canEditInventory(member, pack))) {
        throw createError(
          'bean-has-others-packs',
          `Another member created a pack of bean ${beanId}.`,
        );
      }
      return { parents: [getReference('beans', beanId)], dependents };
    });
    await deleteCascade(cascade);
  },
  CASCADE_OPTIONS,
);

export const updatePack = defineCallable(
  'updatePack',
  v.object({ packId: idSchema, fields: createPackSchema(getLatestCalendarDate) }),
  ({ packId, fields }, caller) =>
    runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      const previous = await requireCompanyDocument(context, 'packs', packId);
      requirePermission(member, canEditInventory(member, previous));
      const ownership = buildOwnership(packId, member, Date.now(), previous);
      const pack = buildPack(ownership, previous.beanId, fields);

      if (pack.packCode !== previous.packCode) {
        const reservation = buildPackCodeReservation(pack);
        const existing = await findDocument(transaction, 'packCodes', reservation.id);
        if (existing && existing.packId !== packId) {
          throw createError('pack-code-taken', `Pack ${existing.packId} has this packCode.`);
        }
        transaction.delete(
          getReference('packCodes', getPackCodeId(previous.beanId, previous.packCode)),
        );
        setDocument(transaction, 'packCodes', reservation);
      }
      setDocument(transaction, 'packs', pack);
    }),
);

export const deletePack = defineCallable(
  'deletePack',
  v.object({ packId: idSchema }),
  ({ packId }, caller) =>
    runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      const pack = await findCompanyDocument(context, 'packs', packId);
      if (!pack) return;
      requirePermission(member, canEditInventory(member, pack));
      if (await hasDocument(transaction, 'samples', { companyId: member.companyId, packId })) {
        throw createError('pack-in-use', `A sample refers to pack ${packId}.`);
      }
      transaction.delete(getReference('packCodes', getPackCodeId(pack.beanId, pack.packCode)));
      transaction.delete(getReference('packs', packId));
    }),
);
