import { NOTIFICATION_TOPICS, type NotificationTopic } from '@/shared/types/notifications';

/** `variant` tells apart the requests of one entity and must not contain a colon. */
export function createNotificationId(
  topic: NotificationTopic,
  variant: string | number,
  entityId: string,
): string {
  return `${topic}:${variant}:${entityId}`;
}

export function parseNotificationId(
  id: string,
): { topic: NotificationTopic; entityId: string } | null {
  const [topicText, , ...entityIdParts] = id.split(':');
  const topic = NOTIFICATION_TOPICS.find((candidate) => candidate === topicText);
  return topic ? { topic, entityId: entityIdParts.join(':') } : null;
}
