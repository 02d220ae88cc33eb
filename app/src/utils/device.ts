export function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
