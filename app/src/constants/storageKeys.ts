export const storageNames = { device: 'mesura', cache: 'mesura-cache' } as const;

export const storageKeys = {
  credentials: 'mesura.credentials',
  installMarker: 'installMarker',
  language: 'language',
  notificationPermissionRequested: 'notificationPermissionRequested',
  getCachePrefix: (userId: string) => `cache:${userId}`,
  getPendingEntryPrefix: (userId: string) => `pendingEntry:${userId}:`,
  getFavouriteFoodsKey: (userId: string) => `favouriteFoods:${userId}`,
  getShownNoticesKey: (userId: string) => `shownNotices:${userId}`,
} as const;
