/** Puts the phone in the zone where it is noon now, so that midnight cannot fall within the test. */
export function moveToNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  globalThis.setTimeZone(`Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`);
}
