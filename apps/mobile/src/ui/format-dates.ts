const DATE_FIELDS = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME_FIELDS = { hour: 'numeric', minute: '2-digit' } as const;

/** Formats in the phone's locale and time zone. Constructing a format is slow in Hermes, so each is reused. */
function createFormatter(options: Intl.DateTimeFormatOptions): (time: string | number) => string {
  const dateTimeFormat = new Intl.DateTimeFormat(undefined, options);
  return (time) => dateTimeFormat.format(new Date(time));
}

export const formatDate = createFormatter(DATE_FIELDS);
export const formatDateTime = createFormatter({ ...DATE_FIELDS, ...TIME_FIELDS });
export const formatExactTime = createFormatter({ ...TIME_FIELDS, second: '2-digit', timeZoneName: 'short' });
export const formatMonth = createFormatter({ month: 'short' });
export const formatMonthAndYear = createFormatter({ year: 'numeric', month: 'short' });
