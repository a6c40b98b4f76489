import { tapThrough } from './gestures';
import { openAppAs } from './phone';

/** The app, on an event that the owner finds under that segment of the Events tab. */
export async function openEventAs(owner, event, segment = 'Discover') {
  const phone = await openAppAs(owner);
  await tapThrough('Events', segment, event.title);
  return phone;
}

export const pickDay = (label, day) => tapThrough(new RegExp(`^${label} on`), day);

export const pickTime = (label, hour, minutes, half) =>
  tapThrough(
    new RegExp(`^${label} at`),
    half,
    `${hour} o’clock`,
    `${minutes} minutes past`,
    /^Set to/,
  );

export const textOf = (file) => Buffer.from(file.bytes).toString();
