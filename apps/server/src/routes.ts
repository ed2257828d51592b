import type { Context } from '@server/context';
import { achievementRoutes } from '@server/features/achievements/achievements.routes';
import { aiBuildRoutes } from '@server/features/ai-build/ai-build.routes';
import { assignmentRoutes } from '@server/features/assignments/assignments.routes';
import { credentialRoutes } from '@server/features/auth/credentials.routes';
import { signInRoutes } from '@server/features/auth/sign-in.routes';
import { bestRoutes } from '@server/features/bests/bests.routes';
import { clientRoutes } from '@server/features/clients/clients.routes';
import { commentRoutes } from '@server/features/comments/comments.routes';
import { exerciseRoutes } from '@server/features/exercises/exercises.routes';
import { exportRoutes } from '@server/features/export/export.routes';
import { feedRoutes } from '@server/features/feed/feed.routes';
import { friendRoutes } from '@server/features/friends/friends.routes';
import { healthRoutes } from '@server/features/health/health.routes';
import { inviteRoutes } from '@server/features/invites/invites.routes';
import { linkRoutes } from '@server/features/links/links.routes';
import { notificationRoutes } from '@server/features/notifications/notifications.routes';
import { recordRoutes } from '@server/features/records/records.routes';
import { restoreRoutes } from '@server/features/restore/restore.routes';
import { syncRoutes } from '@server/features/sync/sync.routes';
import { userRoutes } from '@server/features/users/users.routes';
import type { Route } from '@server/lib/route';

export function allRoutes(context: Context): Route[] {
  return [
    healthRoutes,
    signInRoutes,
    credentialRoutes,
    userRoutes,
    restoreRoutes,
    exportRoutes,
    syncRoutes,
    recordRoutes,
    exerciseRoutes,
    bestRoutes,
    achievementRoutes,
    inviteRoutes,
    linkRoutes,
    clientRoutes,
    assignmentRoutes,
    commentRoutes,
    notificationRoutes,
    aiBuildRoutes,
    friendRoutes,
    feedRoutes
  ].flatMap(routesOf => routesOf(context));
}
