import { getExpectedNotifications } from './expectedNotifications';
import { updateNotificationStatus } from './notificationActions';

/**
 * Returns a function that makes the scheduled notifications equal to those that the state calls
 * for. Calls run one at a time, and only what differs is cancelled or scheduled.
 */
export function createNotificationSync(store) {
  const { notifier, clock } = store.services;
  const signatureById = new Map();
  let channelLanguage = null;
  let lastSync = Promise.resolve();

  async function syncChannels() {
    const { language } = store.getState().settings;
    if (language === channelLanguage) return;
    const t = store.i18n.getFixedT(language);
    await notifier.createChannels({
      rest: t('notification.channel.rest'),
      reminders: t('notification.channel.reminders'),
    });
    channelLanguage = language;
  }

  // Android fixes an alarm's exactness and its next local time when it is scheduled.
  function getSignature(notification) {
    const { exactAlarmPermission } = store.getState().notificationStatus;
    const utcOffset = new Date(clock.now()).getTimezoneOffset();
    return JSON.stringify([notification, exactAlarmPermission, utcOffset]);
  }

  async function syncNotifications() {
    await syncChannels();
    const scheduledIds = await notifier.getScheduledIds();
    const expected = getExpectedNotifications(store);
    for (const id of scheduledIds) {
      if (!expected.some((notification) => notification.id === id)) await notifier.cancel(id);
    }
    if (store.getState().notificationStatus.permission !== 'granted') return;
    for (const notification of expected) {
      const { id } = notification;
      const signature = getSignature(notification);
      if (scheduledIds.includes(id) && signatureById.get(id) === signature) continue;
      await notifier.schedule(notification);
      signatureById.set(id, signature);
    }
  }

  return function requestSync() {
    lastSync = lastSync.then(syncNotifications).then(
      () => updateNotificationStatus(store, { hasError: false }),
      () => updateNotificationStatus(store, { hasError: true }),
    );
    return lastSync;
  };
}
