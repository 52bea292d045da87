export { askToNotify, PermissionNotice } from './permission';
export type { AlertSource } from './sendAlerts';
