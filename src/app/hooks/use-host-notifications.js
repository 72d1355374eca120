export function useHostNotifications () {}
