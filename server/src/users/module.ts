import { userRoutes } from '@traction/core/api/users';
import type { Module } from '../module';
import { getUser, updateUser } from './profile';

export const usersModule: Module = {
  registerRoutes(router, context) {
    router.add(userRoutes.getMe, ({ caller }) =>
      getUser(context.db, context.settings, caller.userId),
    );
    router.add(userRoutes.updateMe, ({ caller, body }) => updateUser(context, caller, body));
  },
};
