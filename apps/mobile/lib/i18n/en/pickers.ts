export const pickers = {
  dateOf: '{{label}} on {{value}}',
  timeOf: '{{label}} at {{value}}',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  am: 'AM',
  pm: 'PM',
  hour: 'Hour',
  minute: 'Minute',
  oClock: '{{hour}} o’clock',
  minutesPast: '{{minutes}} minutes past',
  setTime: 'Set to {{time}}',
} as const;
