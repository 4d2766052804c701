import { recordRoutes } from '@traction/core/api/records';
import { skillRoutes } from '@traction/core/api/skills';
import { SKILLS } from '@traction/core/skills/index';
import { runTransaction } from '../database/transaction';
import { deleteOriginalVideoJob, transcodeNextVideoJob } from '../media/videoJob';
import type { Module } from '../module';
import { listBests } from './bests';
import { getCategoryBoard, getSkillBoard, listPlaceLeaders } from './boards';
import { deleteRejectedVideosJob } from './cleanup';
import { decideRecord, revokeRecord } from './judging';
import { getRecord, listOwnRecords, listPendingRecords } from './records';
import { submitRecord, withdrawRecord } from './submission';

export const recordsModule: Module = {
  jobs: [deleteOriginalVideoJob, transcodeNextVideoJob, deleteRejectedVideosJob],
  registerRoutes(router, context) {
    router.add(skillRoutes.listSkills, () => ({ items: SKILLS, nextCursor: null }));
    router.add(skillRoutes.getSkillBoard, ({ caller, params, query }) =>
      getSkillBoard(context, caller, params.id, query),
    );
    router.add(skillRoutes.getCategoryBoard, ({ caller, params, query }) =>
      getCategoryBoard(context, caller, params.category, query),
    );
    router.add(skillRoutes.listPlaceLeaders, ({ caller, params }) =>
      listPlaceLeaders(context, caller, params.id),
    );
    router.add(recordRoutes.submitRecord, ({ caller, body }) =>
      submitRecord(context, caller, body),
    );
    router.add(recordRoutes.getRecord, ({ caller, params }) =>
      getRecord(context, caller, params.id),
    );
    router.add(recordRoutes.withdrawRecord, ({ caller, params }) =>
      withdrawRecord(context, caller, params.id),
    );
    router.add(recordRoutes.listOwnRecords, ({ caller, query }) =>
      listOwnRecords(context, caller, query),
    );
    router.add(recordRoutes.listBests, ({ caller, params }) =>
      listBests(context, caller, params.id),
    );
    router.add(recordRoutes.listPendingRecords, ({ caller, query }) =>
      listPendingRecords(context, caller, query),
    );
    router.add(recordRoutes.decideRecord, ({ caller, params, body }) =>
      decideRecord(context, caller, params.id, body),
    );
    router.add(recordRoutes.revokeRecord, ({ caller, params, body }) =>
      runTransaction(context.db, transaction =>
        revokeRecord(transaction, caller, params.id, body.reason),
      ),
    );
  },
};
