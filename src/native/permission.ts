import { Platform } from 'react-native';
import type { PermissionStatus as SystemStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../services/permission';
import { storage } from './storage';

interface SystemPermission {
  name: string;
  checkStatus(): Promise<SystemStatus>;
  requestStatus(): Promise<SystemStatus>;
}

interface PermissionMethods {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createPermissionMethods(permission: SystemPermission): PermissionMethods {
  const lastAnswerKey = `permission:${permission.name}`;
  return {
    async getPermission() {
      const status = await permission.checkStatus();
      if (status === 'granted') return 'granted';
      if (status !== 'denied') return 'denied';
      // The library's `denied` means "not asked yet" on iOS. On Android it also covers a refusal.
      const wasRefused =
        Platform.OS === 'android' && (await storage.getItem(lastAnswerKey)) === 'denied';
      return wasRefused ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      const answer = (await permission.requestStatus()) === 'granted' ? 'granted' : 'denied';
      // A failed write only means that the app asks again.
      await storage.setItem(lastAnswerKey, answer).catch(() => undefined);
      return answer;
    },
  };
}
