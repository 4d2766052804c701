import type { Haptics, KeepAwake, Sounds } from '../../../src/services/feedback';
import type { LocalNotifications } from '../../../src/services/localNotifications';
import type { Sharing } from '../../../src/services/sharing';
import type { System } from '../../../src/services/system';
import { defineControl, logDeviceEvent } from '../controls';

const incomingLinkControl = defineControl('incomingLink', '');

export const system: System = {
  getLanguageTag: () => navigator.language,
  async openUrl(url) {
    logDeviceEvent('url', url);
    if (url.startsWith(window.location.origin)) window.open(url, '_blank');
  },
  openAppSettings: async () => logDeviceEvent('appSettings', null),
  openDirections: async ({ lat, lon }, label) => logDeviceEvent('directions', { lat, lon, label }),
  getInitialLink: async () => new URLSearchParams(window.location.search).get('link'),
  onLink: listener => incomingLinkControl.subscribe(() => listener(incomingLinkControl.get())),
};

export const haptics: Haptics = { trigger: pattern => logDeviceEvent('haptic', pattern) };

export const sounds: Sounds = { play: name => logDeviceEvent('sound', name) };

export const keepAwake: KeepAwake = {
  activate: () => logDeviceEvent('keepAwake', true),
  deactivate: () => logDeviceEvent('keepAwake', false),
};

export const localNotifications: LocalNotifications = {
  schedule: async notification => logDeviceEvent('notificationScheduled', notification),
  cancel: async id => logDeviceEvent('notificationCancelled', id),
};

export const sharing: Sharing = {
  shareLink: async (message, url) => logDeviceEvent('sharedLink', { message, url }),
  async shareFile({ name, mimeType, content, encoding }) {
    const data =
      encoding === 'base64' ? Uint8Array.from(atob(content), byte => byte.charCodeAt(0)) : content;
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new File([data], name, { type: mimeType }));
    anchor.download = name;
    anchor.click();
  },
};
