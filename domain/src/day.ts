/** The day of an instant, as `2027-01-07`. With no zone given, it is the device's. */
export function dayIn(instant: string | Date, timeZone?: string): string {
  const options = { timeZone, day: '2-digit', month: '2-digit', year: 'numeric' } as const;
  return new Date(instant).toLocaleDateString('en-GB', options).split('/').reverse().join('-');
}
