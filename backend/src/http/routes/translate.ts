import { translateReplySchema, translateRequestSchema } from '@lorito/contract';
import { withDeadline } from '../deadline';
import { acceptJson } from '../json-body';
import { requireWithinTextLimits } from '../text-limits';
import { REFUSALS, type Route } from './route';

const schema = {
  operationId: 'translate',
  summary: 'Translate texts',
  body: translateRequestSchema,
  response: {
    200: translateReplySchema.describe('The translations, in the order of the texts'),
    ...REFUSALS,
  },
};

export const translateRoute: Route = async (app, { engine, texts, settings, metrics }) => {
  metrics.watch('lorito_waiting_sentences', 'Sentences that no thread has started on.', () =>
    engine.waiting(),
  );
  acceptJson(app);

  app.post('/translate', { schema }, async ({ body }, reply) => {
    requireWithinTextLimits(body.texts);
    return withDeadline(reply, settings.deadlineSeconds, (signal) => texts.translate(body, signal));
  });
};
