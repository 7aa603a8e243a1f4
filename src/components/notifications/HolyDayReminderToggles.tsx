// Owner: notifications
export function HolyDayReminderToggles(_props: { holyDayId: string }): null {
  return null;
}
