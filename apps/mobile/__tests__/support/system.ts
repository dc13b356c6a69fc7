// Stands in for the phone's notification tray and task scheduler.
export const system = {
  allowsNotifications: true,
  shown: [],
  lastTap: null,
  tapListeners: new Set(),
  tasks: new Map(),
  scheduled: new Set(),
};

export function tapNotification(request) {
  system.lastTap = { notification: { request } };
  system.tapListeners.forEach((listener) => listener(system.lastTap));
}

const permission = async () => ({ granted: system.allowsNotifications, canAskAgain: true });

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  scheduleNotificationAsync: async (request) => system.shown.push(request),
  dismissAllNotificationsAsync: async () => (system.shown = []),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => (system.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
};

export const taskManager = { defineTask: (name, task) => system.tasks.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => system.scheduled.add(name),
  unregisterTaskAsync: async (name) => system.scheduled.delete(name),
};

export function resetSystem() {
  Object.assign(system, { allowsNotifications: true, shown: [], lastTap: null });
}
