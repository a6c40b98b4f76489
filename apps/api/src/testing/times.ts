const HOUR_MS = 60 * 60 * 1000;

export const hoursAfter = (instant, hours) =>
  new Date(new Date(instant).getTime() + hours * HOUR_MS).toISOString();

/** On the hour, as an editor would send it. */
export const hoursFromNow = (hours) => hoursAfter(Math.ceil(Date.now() / HOUR_MS) * HOUR_MS, hours);
