import { NOTIFICATION_KINDS, type NotificationKind } from '@/shared/types/notifications';

/** `variant` tells apart the requests of one entity and must not contain a colon. */
export function createNotificationId(
  kind: NotificationKind,
  variant: string | number,
  entityId: string,
): string {
  return `${kind}:${variant}:${entityId}`;
}

export function parseNotificationId(
  id: string,
): { kind: NotificationKind; entityId: string } | null {
  const [kindText, , ...entityIdParts] = id.split(':');
  const kind = NOTIFICATION_KINDS.find((candidate) => candidate === kindText);
  return kind ? { kind, entityId: entityIdParts.join(':') } : null;
}
