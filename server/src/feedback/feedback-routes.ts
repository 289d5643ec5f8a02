import type { App, AppContext } from '../app-context.ts';
import { countAttempt } from '../auth/attempt-counters.ts';
import { getAuthSession } from '../plugins/authentication.ts';
import { sendFeedbackEndpoint } from './feedback-endpoints.ts';
import { saveFeedback } from './feedback-repository.ts';

export function registerFeedbackRoutes(app: App, context: AppContext): void {
  app.route({
    ...sendFeedbackEndpoint,
    async handler(request, reply) {
      const { userId } = getAuthSession(request);
      await countAttempt(context, 'feedbackPerUser', userId);
      await saveFeedback(context.database, userId, request.body);
      return reply.code(204).send();
    },
  });
}
